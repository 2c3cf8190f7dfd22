import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import type { Form } from '@/hooks/useForm';

interface FormActionsProps<Values> {
  form: Form<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** False for a form, such as sign-in, whose input is not worth a question on leaving. */
  confirmsDiscard?: boolean;
}

/** The end of every form: its failure message and its submit button. */
export function FormActions<Values>({
  form,
  submitLabel,
  isDestructive,
  confirmsDiscard = true,
}: FormActionsProps<Values>): ReactNode {
  return (
    <>
      <Banner tone="danger" message={form.failureMessage} />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
      {confirmsDiscard && <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />}
    </>
  );
}
