import type { ReactNode } from 'react';
import { object } from 'yup';

import { Banner } from '@/components/feedback/Banner';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { AppText } from '@/components/text/AppText';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useReopenPayPeriodMutation } from '@/store/api/generatedApi';
import { noteSchema } from '@/utils/fieldSchemas';
import { t, type MessageKey } from '@/utils/locale';

const schema = object({
  reason: noteSchema.required('payroll.reopen.reasonRequired' satisfies MessageKey),
});

interface ReopenPeriodFormProps {
  periodId: string;
  onReopened: () => void;
}

export function ReopenPeriodForm({ periodId, onReopened }: ReopenPeriodFormProps): ReactNode {
  const showToast = useShowToast();
  const [reopenPayPeriod] = useReopenPayPeriodMutation();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    onSubmit: async (reasonBody) => {
      await reopenPayPeriod({ id: periodId, reasonBody }).unwrap();
      onReopened();
      showToast(t('payroll.reopen.done'));
    },
  });

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-open-variant-outline"
        message={t('payroll.reopen.warning')}
      />
      <FieldGroup>
        <TextField
          {...form.getFieldProps('reason')}
          label={t('payroll.reopen.reason')}
          returnKeyType="done"
        />
      </FieldGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('payroll.reopen.footnote')}
      </AppText>
      <FormActions form={form} submitLabel={t('payroll.reopen.submit')} />
    </>
  );
}
