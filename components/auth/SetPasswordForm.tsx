import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { Button } from '@/components/buttons/Button';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { PasswordField } from '@/components/inputs/PasswordField';
import { useForm } from '@/hooks/useForm';
import { useSetPasswordMutation, type AuthTokens, type EmailLink } from '@/store/api/generatedApi';
import { getApiFailure } from '@/utils/apiFailure';
import { newPasswordSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';

import { BrandHeading } from './BrandHeading';

const schema = object({ password: newPasswordSchema });

interface SetPasswordFormProps {
  token: string;
  link: EmailLink;
  /** `tokens` is null if the account has no active membership to sign in to. */
  onPasswordSet: (tokens: AuthTokens | null) => void;
}

export function SetPasswordForm({ token, link, onPasswordSet }: SetPasswordFormProps): ReactNode {
  const { email, organisationName, requiresCurrentPassword } = link;
  const [setPassword] = useSetPasswordMutation();

  async function savePassword(password: string): Promise<AuthTokens | null> {
    try {
      return await setPassword({ body: { token, password } }).unwrap();
    } catch (error) {
      // The server commits a reset before it refuses the sign-in. A refused invitation saves nothing.
      const isReset = organisationName === null;
      if (isReset && getApiFailure(error).code === 'NO_BUSINESS_ACCOUNT') return null;
      throw error;
    }
  }

  const form = useForm({
    initialValues: { password: '' },
    schema,
    onSubmit: async ({ password }) => onPasswordSet(await savePassword(password)),
    describeFailure: ({ code }) =>
      code === 'INVALID_LINK' ? t('auth.linkUsedMessage') : undefined,
  });

  return (
    <>
      <BrandHeading
        title={organisationName ? t('auth.joinTitle', { organisationName }) : t('auth.resetTitle')}
        message={t(
          requiresCurrentPassword ? 'auth.existingAccountMessage' : 'auth.choosePasswordMessage',
          { email },
        )}
      />
      <FieldGroup>
        <PasswordField
          {...form.getFieldProps('password')}
          label={t(requiresCurrentPassword ? 'auth.currentPassword' : 'auth.newPassword')}
          autoComplete={requiresCurrentPassword ? 'current-password' : 'new-password'}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
      <FormActions
        form={form}
        submitLabel={t(requiresCurrentPassword ? 'auth.acceptInvitation' : 'auth.setPassword')}
        confirmsDiscard={false}
      />
      {requiresCurrentPassword && (
        <Button
          label={t('auth.forgotPassword')}
          variant="text"
          onPress={() => router.navigate({ pathname: '/forgot-password', params: { email } })}
        />
      )}
    </>
  );
}
