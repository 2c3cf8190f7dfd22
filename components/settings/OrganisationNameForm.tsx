import type { ReactNode } from 'react';
import { object } from 'yup';

import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FieldHint } from '@/components/inputs/FieldHint';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useEditOrganisationMutation } from '@/store/api/generatedApi';
import { createNameSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';

const schema = object({ name: createNameSchema('settings.businessNameRequired') });

export function OrganisationNameForm({
  name,
  onSaved,
}: {
  name: string;
  onSaved: () => void;
}): ReactNode {
  const showToast = useShowToast();
  const [editOrganisation] = useEditOrganisationMutation();
  const form = useForm({
    initialValues: { name },
    schema,
    onSubmit: async (organisationChanges) => {
      await editOrganisation({ organisationChanges }).unwrap();
      showToast(t('common.changesSaved'));
      onSaved();
    },
  });

  return (
    <>
      <FieldGroup>
        <TextField
          {...form.getFieldProps('name')}
          label={t('settings.businessName')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
      <FieldHint text={t('settings.businessNameHint')} />
      <FormActions form={form} submitLabel={t('common.save')} />
    </>
  );
}
