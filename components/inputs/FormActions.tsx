import type { ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { DiscardGuard } from '@/components/feedback/DiscardGuard';
import { AppText } from '@/components/text/AppText';
import type { Form } from '@/hooks/useForm';
import { t } from '@/utils/locale';

interface FormActionsProps<Values> {
  form: Form<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  /** False for a form, such as sign-in, that closes without the discard dialog. */
  confirmsDiscard?: boolean;
  /** Fields that a small phone scrolls out of view. An error in one adds a notice here. */
  topFieldNames?: (keyof Values & string)[];
}

/** The end of every form: its failure message and its submit button. */
export function FormActions<Values>({
  form,
  submitLabel,
  isDestructive,
  confirmsDiscard = true,
  topFieldNames = [],
}: FormActionsProps<Values>): ReactNode {
  const hasTopFieldError = topFieldNames.some((name) => form.getFieldProps(name).error);
  return (
    <>
      {hasTopFieldError && (
        <AppText variant="caption" color="danger" align="center">
          {t('validation.checkFields')}
        </AppText>
      )}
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
