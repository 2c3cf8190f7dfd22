import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { Button } from '@/components/buttons/Button';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FieldHint } from '@/components/inputs/FieldHint';
import { FormActions } from '@/components/inputs/FormActions';
import { PasswordField } from '@/components/inputs/PasswordField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useChangePasswordMutation } from '@/store/api/generatedApi';
import { newPasswordSchema, passwordSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

const schema = object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });

export default function ChangePasswordScreen(): ReactNode {
  const showToast = useShowToast();
  const { email } = useProfile().member;
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema,
    onSubmit: async (body) => {
      await changePassword({ body }).unwrap();
      showToast(t('account.passwordChanged'));
      navigateBack();
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('account.changePasswordTitle')} subtitle={email} />}
      footer={<FormActions form={form} submitLabel={t('account.savePassword')} />}
    >
      <FieldGroup>
        <PasswordField
          {...form.getFieldProps('currentPassword')}
          label={t('auth.currentPassword')}
          autoComplete="current-password"
          autoFocus
          returnKeyType="next"
        />
        <PasswordField
          {...form.getFieldProps('newPassword')}
          label={t('auth.newPassword')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
      <FieldHint text={t('account.passwordRules')} />
      <Button
        label={t('auth.forgotPassword')}
        variant="text"
        onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
      />
    </Screen>
  );
}
