import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Sheet } from '@/components/sheets/Sheet';
import type { ScanOutcome } from '@/hooks/clock/useClockScan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/utils/locale';

import { describeScanOutcome } from './describeScanOutcome';

interface ScanOutcomeSheetProps {
  outcome: ScanOutcome;
  isSending: boolean;
  /** The label of the button that closes a refusal. */
  refusalButtonLabel: string;
  onClose: () => void;
}

export function ScanOutcomeSheet({
  outcome,
  isSending,
  refusalButtonLabel,
  onClose,
}: ScanOutcomeSheetProps): ReactNode {
  const description = describeScanOutcome(outcome);
  useAnnouncement(`${description.title}. ${description.message}`);

  return (
    <Sheet onClose={onClose}>
      <EmptyState {...description} />
      {outcome.kind === 'accepted' && outcome.result.shift.needsAttention && (
        <Banner tone="warning" icon="clock-alert-outline" message={t('clock.longShiftWarning')} />
      )}
      {outcome.kind === 'unconfirmed' ? (
        <Button
          label={t('common.retry')}
          isLoading={isSending}
          onPress={outcome.retryConfirmation}
        />
      ) : (
        <Button
          label={outcome.kind === 'accepted' ? t('common.done') : refusalButtonLabel}
          onPress={onClose}
        />
      )}
    </Sheet>
  );
}
