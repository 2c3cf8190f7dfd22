import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ScanOutcomeSheet } from '@/components/clock/ScanOutcomeSheet';
import { useClockScan } from '@/hooks/clock/useClockScan';
import { useRotatingCode } from '@/hooks/clock/useRotatingCode';
import { useProfile } from '@/hooks/useProfile';
import { useGetStationStateQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

import { StationScreen } from './StationScreen';

/** The station of a signed-in manager, who cannot scan their own screen and so gets a button. */
export function StoreStation({
  storeId,
  header,
}: {
  storeId: string;
  header: ReactNode;
}): ReactNode {
  const { openShift } = useProfile();
  const code = useRotatingCode(
    useGetStationStateQuery({ store: storeId }, { refetchOnMountOrArgChange: true }),
  );
  const { isSending, outcome, submitToken, clearOutcome } = useClockScan();

  return (
    <>
      <StationScreen
        code={code}
        header={header}
        action={
          code.status === 'current' && (
            <Button
              label={t(openShift ? 'station.clockMeOut' : 'station.clockMeIn')}
              icon={openShift ? 'logout' : 'login'}
              variant="secondary"
              isLoading={isSending}
              onPress={() => submitToken(code.station.token)}
            />
          )
        }
      />
      {outcome && (
        <ScanOutcomeSheet
          outcome={outcome}
          isSending={isSending}
          refusalButtonLabel={t('common.done')}
          onClose={clearOutcome}
        />
      )}
    </>
  );
}
