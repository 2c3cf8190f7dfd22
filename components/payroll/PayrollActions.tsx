import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import type { Payroll } from '@/hooks/payroll/usePayroll';
import { t } from '@/utils/locale';
import { countBlockingItems } from '@/utils/payroll';

import { ClosePeriodDialog } from './ClosePeriodDialog';

interface PayrollActionsProps {
  payroll: Payroll;
  onExport: () => void;
}

/** Offers closing for a past range that is still open, and the export for any other range. */
export function PayrollActions({ payroll, onExport }: PayrollActionsProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const { status, checklist } = payroll;
  // The closing can be stored without its reply arriving, or be another owner's.
  if (isConfirming && status === 'closed') setIsConfirming(false);

  return (
    <>
      {status === 'unresolved' && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('payroll.notices.unresolved', { count: countBlockingItems(checklist) })}
        </AppText>
      )}
      {status === 'ready' || status === 'unresolved' ? (
        <Button
          label={t('payroll.close.action')}
          icon="lock-outline"
          isDisabled={status === 'unresolved'}
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button label={t('payroll.exportPayroll')} icon="export-variant" onPress={onExport} />
      )}
      {isConfirming && (
        <ClosePeriodDialog payroll={payroll} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
