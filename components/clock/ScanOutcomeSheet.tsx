import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import type { ScanOutcome } from '@/hooks/clock/useClockScan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { t } from '@/utils/locale';
import { isLongShift } from '@/utils/shifts';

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
  const shift = outcome.kind === 'accepted' ? outcome.result.shift : undefined;
  useAnnouncement(`${description.title}. ${description.message}`);

  return (
    <Sheet onClose={onClose}>
      <EmptyState {...description} />
      {shift?.needsAttention && (
        <Banner tone="warning" icon="clock-alert-outline" message={t('clock.longShiftWarning')} />
      )}
      {shift && isLongShift(shift.durationMinutes ?? 0) && (
        <Card variant="rows">
          <ListRow
            leading={<IconTile icon="clock-edit-outline" />}
            title={t('corrections.forgotToClockOut')}
            subtitle={t('corrections.forgotToClockOutHint')}
            onPress={() => {
              onClose();
              router.navigate(`/corrections/new?shift=${shift.id}`);
            }}
          />
        </Card>
      )}
      {outcome.kind === 'unconfirmed' ? (
        <>
          <Button
            label={t('common.retry')}
            isLoading={isSending}
            onPress={outcome.retryConfirmation}
          />
          <Button label={t('clock.notNow')} variant="text" onPress={onClose} />
        </>
      ) : (
        <Button
          label={outcome.kind === 'accepted' ? t('common.done') : refusalButtonLabel}
          onPress={onClose}
        />
      )}
    </Sheet>
  );
}
