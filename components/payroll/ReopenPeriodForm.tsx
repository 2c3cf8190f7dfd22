import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ReasonForm } from '@/components/reasons/ReasonForm';
import { useShowToast } from '@/context/ToastContext';
import { useReopenPayPeriodMutation } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';

interface ReopenPeriodFormProps {
  periodId: string;
  onReopened: () => void;
}

export function ReopenPeriodForm({ periodId, onReopened }: ReopenPeriodFormProps): ReactNode {
  const showToast = useShowToast();
  const [reopenPayPeriod] = useReopenPayPeriodMutation();

  async function submitReason(reason: string): Promise<void> {
    await reopenPayPeriod({ id: periodId, reasonBody: { reason } }).unwrap();
    onReopened();
    showToast(t('payroll.reopen.done'));
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-open-variant-outline"
        message={t('payroll.reopen.warning')}
      />
      <ReasonForm
        action="reopen"
        submitLabel={t('payroll.reopen.submit')}
        onSubmit={submitReason}
      />
    </>
  );
}
