import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ScanOutcomeSheet } from '@/components/clock/ScanOutcomeSheet';
import { Screen } from '@/components/layout/Screen';
import { useClockScan } from '@/hooks/clock/useClockScan';
import { useRotatingCode } from '@/hooks/clock/useRotatingCode';
import { useProfile } from '@/hooks/useProfile';
import { useGetStationStateQuery } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

import { StationDisplay } from './StationDisplay';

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
    <Screen
      header={header}
      isScrollable={false}
      footer={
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
    >
      <StationDisplay code={code} />
      {outcome && (
        <ScanOutcomeSheet
          outcome={outcome}
          isSending={isSending}
          refusalButtonLabel={t('common.done')}
          onClose={clearOutcome}
        />
      )}
    </Screen>
  );
}
