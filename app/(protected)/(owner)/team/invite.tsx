import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { Banner } from '@/components/feedback/Banner';
import { EmailField } from '@/components/inputs/EmailField';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FieldHint } from '@/components/inputs/FieldHint';
import { FormActions } from '@/components/inputs/FormActions';
import { SegmentedField } from '@/components/inputs/SegmentedField';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { HourlyRateField } from '@/components/members/HourlyRateField';
import { RoleField } from '@/components/members/RoleField';
import { StoreAssignmentField } from '@/components/members/StoreAssignmentField';
import { UnassignedManagerBanner } from '@/components/members/UnassignedManagerBanner';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useActiveStores } from '@/hooks/useStores';
import { useInviteMemberMutation, type Invitation } from '@/store/api/generatedApi';
import { getApiFailure } from '@/utils/apiFailure';
import { emailSchema, readDecimal } from '@/utils/fieldSchemas';
import { getActiveLanguage, LANGUAGES, t } from '@/utils/locale';
import { HOURLY_RATE_RULES, hourlyRateSchema, memberNameSchema } from '@/utils/members';
import { navigateBack } from '@/utils/navigation';

const schema = object({
  displayName: memberNameSchema,
  email: emailSchema,
  hourlyRate: hourlyRateSchema,
});

/** Returns the store that the route names, or else the organisation's only active store. */
function useDefaultStoreIds(): string[] {
  const { store: storeId } = useLocalSearchParams<{ store?: string }>();
  const activeStores = useActiveStores();
  if (storeId) return [storeId];
  return activeStores.length === 1 ? activeStores.map(({ id }) => id) : [];
}

export default function InviteMemberScreen(): ReactNode {
  const showToast = useShowToast();
  const storeIds = useDefaultStoreIds();
  const [inviteMember, { error }] = useInviteMemberMutation();
  const form = useForm<Required<Invitation>>({
    initialValues: {
      displayName: '',
      email: '',
      hourlyRate: '',
      storeIds,
      role: 'employee',
      language: getActiveLanguage(),
    },
    schema,
    onSubmit: async (values) => {
      const hourlyRate = readDecimal(values.hourlyRate, HOURLY_RATE_RULES);
      const { id, email } = await inviteMember({ invitation: { ...values, hourlyRate } }).unwrap();
      showToast(t('team.invitation.sent', { email }), {
        label: t('team.invitation.view'),
        onPress: () => router.navigate(`/team/${id}`),
      });
      navigateBack();
    },
  });
  const emailField = form.getFieldProps('email');
  const duplicate = getApiFailure(error).details;

  return (
    <Screen
      header={<ScreenHeader title={t('team.invitation.title')} />}
      footer={
        <FormActions
          form={form}
          submitLabel={t('team.invitation.send')}
          topFieldNames={['displayName', 'email', 'hourlyRate']}
        />
      }
    >
      <FieldGroup>
        <TextField
          {...form.getFieldProps('displayName')}
          label={t('team.name')}
          placeholder={t('team.namePlaceholder')}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
        />
        <EmailField
          {...emailField}
          placeholder={t('team.invitation.emailPlaceholder')}
          autoComplete="off"
          returnKeyType="next"
        />
        <HourlyRateField {...form.getFieldProps('hourlyRate')} />
        <StoreAssignmentField {...form.getFieldProps('storeIds')} />
      </FieldGroup>
      {emailField.error && duplicate?.memberId ? (
        <Banner
          tone="info"
          icon="account-outline"
          message={t('team.invitation.openExisting', duplicate)}
          onPress={() => router.navigate(`/team/${duplicate.memberId}`)}
        />
      ) : (
        <FieldHint text={t('team.invitation.emailHint')} />
      )}
      <RoleField {...form.getFieldProps('role')} />
      <UnassignedManagerBanner member={form.values} />
      <SegmentedField
        {...form.getFieldProps('language')}
        label={t('team.invitation.language')}
        options={LANGUAGES}
        getOptionLabel={(language) => t(`settings.languages.${language}`)}
      />
    </Screen>
  );
}
