import type { ReactNode } from 'react';

import { QrScanScreen } from '@/components/camera/QrScanScreen';
import { ScanOutcomeSheet } from '@/components/clock/ScanOutcomeSheet';
import { useClockScan } from '@/hooks/clock/useClockScan';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';
import { isClockToken } from '@/utils/scannedCodes';

export default function ScanScreen(): ReactNode {
  const { isSending, outcome, submitToken, clearOutcome } = useClockScan();

  function handleCodes(values: string[]): void {
    // A frame can contain the store's label as well as the clock token.
    const token = values.find(isClockToken) ?? values[0];
    if (token) submitToken(token);
  }

  return (
    <>
      <QrScanScreen
        title={t('clock.scanTitle')}
        hint={t(isSending ? 'clock.checkingCode' : 'clock.scanHint')}
        isBusy={isSending}
        isPaused={outcome !== undefined}
        onCodesScanned={handleCodes}
      />
      {outcome && (
        <ScanOutcomeSheet
          outcome={outcome}
          isSending={isSending}
          refusalButtonLabel={t('clock.scanAgain')}
          onClose={outcome.kind === 'refused' ? clearOutcome : navigateBack}
        />
      )}
    </>
  );
}
