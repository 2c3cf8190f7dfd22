import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { BrandHeading } from '@/components/auth/BrandHeading';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmailField } from '@/components/inputs/EmailField';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { PasswordField } from '@/components/inputs/PasswordField';
import { Screen } from '@/components/layout/Screen';
import { LanguageMenu } from '@/components/settings/LanguageMenu';
import { AppText } from '@/components/text/AppText';
import { useForm } from '@/hooks/useForm';
import { useLocaleKey } from '@/hooks/useLocale';
import { useSignInMutation } from '@/store/api/generatedApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startAuthSession } from '@/store/thunks/authThunks';
import { emailSchema, passwordSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';

const schema = object({ email: emailSchema, password: passwordSchema });

export default function SignInScreen(): ReactNode {
  useLocaleKey();
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector((state) => state.auth.signOutReason);
  const [signIn, { isUninitialized }] = useSignInMutation();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema,
    onSubmit: async (credentials) =>
      dispatch(startAuthSession(await signIn({ body: credentials }).unwrap())),
  });

  return (
    <Screen>
      <View style={styles.languageMenu}>
        <LanguageMenu />
      </View>
      <BrandHeading title={t('common.appName')} message={t('auth.tagline')} />
      {signOutReason && isUninitialized && (
        <Banner tone="warning" message={t(`errors.${signOutReason}`)} />
      )}
      <FieldGroup>
        <EmailField {...form.getFieldProps('email')} autoComplete="username" returnKeyType="next" />
        <PasswordField
          {...form.getFieldProps('password')}
          label={t('auth.password')}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
      <FormActions form={form} submitLabel={t('auth.signIn')} confirmsDiscard={false} />
      <Button
        label={t('auth.forgotPassword')}
        variant="text"
        onPress={() =>
          router.navigate({ pathname: '/forgot-password', params: { email: form.values.email } })
        }
      />
      <AppText variant="caption" color="textMuted" align="center" style={styles.footnote}>
        {t('auth.accountNeeded')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageMenu: { alignSelf: 'flex-end' },
  footnote: { marginTop: 'auto' },
});
