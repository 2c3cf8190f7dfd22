import { useState, type ReactNode } from 'react';
import { object } from 'yup';

import { Banner } from '@/components/feedback/Banner';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useEditMemberMutation, type Member } from '@/store/api/generatedApi';
import { getChangedFields } from '@/utils/collections';
import { t } from '@/utils/locale';
import { memberNameSchema } from '@/utils/members';
import { navigateBack } from '@/utils/navigation';

import { RoleField } from './RoleField';
import { StoreAssignmentField } from './StoreAssignmentField';
import { UnassignedManagerBanner } from './UnassignedManagerBanner';

const schema = object({ displayName: memberNameSchema });

export function MemberFormScreen({ member }: { member: Member }): ReactNode {
  const { id, email, displayName, role, storeIds } = member;
  const showToast = useShowToast();
  const isOwnMembership = useProfile().member.id === id;
  const [editMember] = useEditMemberMutation();
  const [initialValues] = useState({ displayName, role, storeIds });
  const form = useForm({
    initialValues,
    schema,
    onSubmit: async (values) => {
      // An untouched field would undo another owner's change, such as a demotion.
      const memberChanges = getChangedFields(initialValues, values);
      await editMember({ id, memberChanges }).unwrap();
      showToast(t('common.changesSaved'));
      navigateBack();
    },
  });
  const { error: roleError, ...roleField } = form.getFieldProps('role');

  return (
    <Screen
      header={<ScreenHeader title={t('team.editTitle')} subtitle={email} />}
      footer={
        <>
          {isOwnMembership && roleField.value !== 'owner' && !roleError && (
            <Banner tone="warning" message={t('team.ownDemotionWarning')} />
          )}
          <Banner tone="danger" message={roleError} />
          <FormActions form={form} submitLabel={t('common.save')} />
        </>
      }
    >
      <FieldGroup>
        <TextField
          {...form.getFieldProps('displayName')}
          label={t('team.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <StoreAssignmentField {...form.getFieldProps('storeIds')} />
      </FieldGroup>
      <RoleField {...roleField} />
      <UnassignedManagerBanner member={form.values} />
    </Screen>
  );
}
