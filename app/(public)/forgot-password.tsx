import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { EmailField } from '@/components/inputs/EmailField';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { AppText } from '@/components/text/AppText';
import { useForm } from '@/hooks/useForm';
import { useRequestPasswordResetMutation } from '@/store/api/generatedApi';
import { emailSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

const schema = object({ email: emailSchema });

export default function ForgotPasswordScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [requestPasswordReset, { isSuccess }] = useRequestPasswordResetMutation();
  const form = useForm({
    initialValues: { email },
    schema,
    onSubmit: (body) => requestPasswordReset({ body }).unwrap(),
  });
  const header = <ScreenHeader title={t('auth.forgotPassword')} />;

  if (isSuccess) {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={navigateBack} />}>
        <EmptyState
          icon="email-check-outline"
          tone="success"
          title={t('auth.linkSentTitle')}
          message={t('auth.linkSentMessage', { email: form.values.email.trim() })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<FormActions form={form} submitLabel={t('auth.sendLink')} confirmsDiscard={false} />}
    >
      <AppText color="textMuted">{t('auth.forgotMessage')}</AppText>
      <FieldGroup>
        <EmailField
          {...form.getFieldProps('email')}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
    </Screen>
  );
}
