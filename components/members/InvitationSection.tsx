import { useState, type ReactNode } from 'react';
import { object } from 'yup';

import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/icons/IconTile';
import { EmailField } from '@/components/inputs/EmailField';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FieldHint } from '@/components/inputs/FieldHint';
import { FormActions } from '@/components/inputs/FormActions';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import {
  useEditMemberMutation,
  useResendInvitationMutation,
  type Member,
} from '@/store/api/generatedApi';
import { emailSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { getInvitationState } from '@/utils/members';

import { INVITATION_APPEARANCES } from './MemberStatusChip';

const schema = object({ email: emailSchema });

function EmailCorrectionForm({
  member,
  onSaved,
}: {
  member: Member;
  onSaved: () => void;
}): ReactNode {
  const { id } = member;
  const showToast = useShowToast();
  const [editMember] = useEditMemberMutation();
  const [resendInvitation] = useResendInvitationMutation();
  const form = useForm({
    initialValues: { email: member.email },
    schema,
    onSubmit: async (memberChanges) => {
      // An edit sends no mail unless the address changes.
      const isUnchanged = memberChanges.email.trim().toLowerCase() === member.email;
      const request = isUnchanged ? resendInvitation({ id }) : editMember({ id, memberChanges });
      const { email } = await request.unwrap();
      showToast(t('team.invitation.sent', { email }));
      onSaved();
    },
  });

  return (
    <>
      <FieldGroup>
        <EmailField
          {...form.getFieldProps('email')}
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
      </FieldGroup>
      <FieldHint text={t('team.invitation.correctEmailHint')} />
      <FormActions form={form} submitLabel={t('team.invitation.send')} />
    </>
  );
}

/** For a member who has not accepted the invitation yet. */
export function InvitationSection({ member }: { member: Member }): ReactNode {
  const [isCorrecting, setIsCorrecting] = useState(false);
  const state = getInvitationState(member);
  return (
    <>
      <Banner {...INVITATION_APPEARANCES[state]} message={t(`team.invitation.notices.${state}`)} />
      <Card variant="rows">
        <ListRow
          leading={<IconTile icon="email-edit-outline" tone="info" />}
          title={t('team.invitation.correctEmail')}
          subtitle={t('team.invitation.correctEmailPurpose')}
          onPress={() => setIsCorrecting(true)}
        />
      </Card>
      {isCorrecting && (
        <Sheet title={t('team.invitation.correctEmail')} onClose={() => setIsCorrecting(false)}>
          <EmailCorrectionForm member={member} onSaved={() => setIsCorrecting(false)} />
        </Sheet>
      )}
    </>
  );
}
