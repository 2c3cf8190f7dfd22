import type { ReactNode } from 'react';

import { RequestDialog } from '@/components/feedback/RequestDialog';
import { useShowToast } from '@/context/ToastContext';
import type { Payroll } from '@/hooks/payroll/usePayroll';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { useClosePayPeriodMutation } from '@/store/api/generatedApi';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney } from '@/utils/numberFormat';

interface ClosePeriodDialogProps {
  payroll: Payroll;
  onClose: () => void;
}

export function ClosePeriodDialog({
  payroll: { range, totals, checklist },
  onClose,
}: ClosePeriodDialogProps): ReactNode {
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();
  const showToast = useShowToast();
  const [closePayPeriod] = useClosePayPeriodMutation();
  const hasZeroRates = checklist.zeroRateMembers.length > 0;

  async function closePeriod(): Promise<void> {
    await closePayPeriod({ body: range }).unwrap();
    showToast(t('payroll.close.done'));
  }

  return (
    <RequestDialog
      title={t('payroll.close.title', { dates: formatDateRange(range, today) })}
      message={t(hasZeroRates ? 'payroll.close.zeroRateMessage' : 'payroll.close.message', {
        amount: formatMoney(totals.amount, currency),
      })}
      confirmLabel={t('payroll.close.submit')}
      onConfirm={closePeriod}
      onClose={onClose}
    />
  );
}
