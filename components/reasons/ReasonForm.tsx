import type { ReactNode } from 'react';

import { FormActions } from '@/components/inputs/FormActions';
import { useForm } from '@/hooks/useForm';
import { reasonFormSchema } from '@/utils/fieldSchemas';

import { ReasonFieldGroup, type ReasonAction } from './ReasonFieldGroup';

interface ReasonFormProps {
  action: ReasonAction;
  submitLabel: string;
  onSubmit: (reason: string) => Promise<void>;
}

/** The form of a destructive action whose only input is its reason. */
export function ReasonForm({ action, submitLabel, onSubmit }: ReasonFormProps): ReactNode {
  const form = useForm({
    initialValues: { reason: '' },
    schema: reasonFormSchema,
    onSubmit: ({ reason }) => onSubmit(reason),
  });
  return (
    <>
      <ReasonFieldGroup {...form.getFieldProps('reason')} action={action} />
      <FormActions form={form} submitLabel={submitLabel} isDestructive />
    </>
  );
}
