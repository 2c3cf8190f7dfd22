import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Banner } from '@/components/feedback/Banner';
import { useIsOnline } from '@/hooks/useDeviceState';
import { t } from '@/utils/locale';
import { hasDiscrepancy, isUncountedLine, type VerificationLine } from '@/utils/verification';

interface VerificationFooterProps {
  lines: VerificationLine[];
  /** Omits the banners, so that the list has room below the camera or above the keyboard. */
  isCompact: boolean;
  /** Adds a button that leads to the first uncounted line. */
  onShowLine?: (lineId: string) => void;
  onConfirm: () => void;
}

export function VerificationFooter({
  lines,
  isCompact,
  onShowLine,
  onConfirm,
}: VerificationFooterProps): ReactNode {
  const isOnline = useIsOnline();
  const discrepancyCount = lines.filter(hasDiscrepancy).length;
  const uncountedLines = lines.filter(isUncountedLine);
  const [nextLine] = uncountedLines;

  return (
    <>
      {!isCompact && !isOnline && (
        <Banner tone="warning" icon="cloud-off-outline" message={t('deliveries.verify.offline')} />
      )}
      {!isCompact && isOnline && discrepancyCount > 0 && (
        <Banner
          tone="danger"
          message={t('deliveries.verify.prediction', { count: discrepancyCount })}
        />
      )}
      <ButtonRow>
        {onShowLine && nextLine && (
          <Button
            label={t('deliveries.verify.uncountedCount', { lineCount: uncountedLines.length })}
            variant="secondary"
            onPress={() => onShowLine(nextLine.id)}
          />
        )}
        <Button
          label={t('deliveries.verify.confirm')}
          isDisabled={nextLine !== undefined}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  );
}
