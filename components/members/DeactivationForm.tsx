import type { ReactNode } from 'react';
import { object } from 'yup';

import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/cards/Card';
import { FormActions } from '@/components/inputs/FormActions';
import { OptionRow } from '@/components/sheets/OptionRow';
import { AppText } from '@/components/text/AppText';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import {
  useEditMemberMutation,
  useForceClockOutMutation,
  type Member,
} from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

import { OpenShiftBanner } from './OpenShiftBanner';

export function DeactivationForm({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { id, displayName, openShift, today } = member;
  const showToast = useShowToast();
  const [editMember, { isSuccess: isDeactivated }] = useEditMemberMutation();
  const [forceClockOut] = useForceClockOutMutation();
  const form = useForm({
    // A stale shift probably ended long ago, so closing it now would overstate the wages.
    initialValues: { closesShift: !openShift?.needsAttention },
    schema: object(),
    onSubmit: async ({ closesShift }) => {
      // Deactivation comes first, so that the member cannot clock in again between the requests.
      await editMember({ id, memberChanges: { active: false } }).unwrap();
      if (openShift && closesShift) {
        const forceOutBody = { reason: t('team.access.clockOutReason') };
        await forceClockOut({ id: openShift.id, forceOutBody }).unwrap();
      }
      showToast(t('team.access.deactivated', { name: displayName }));
      onClose();
    },
    describeFailure: (failure) =>
      isDeactivated
        ? t('team.access.clockOutFailed', { cause: getFailureMessage(failure) })
        : undefined,
  });
  const { value: closesShift, onChange: setClosesShift } = form.getFieldProps('closesShift');

  return (
    <>
      <AppText color="textMuted" align="center">
        {t('team.access.deactivateMessage')}
      </AppText>
      {openShift && (
        <>
          <OpenShiftBanner shift={openShift} today={today} />
          <Card variant="rows">
            <OptionRow
              title={t('team.access.clockOutNow')}
              subtitle={t('team.access.clockOutNowHint')}
              isSelected={closesShift}
              onPress={() => setClosesShift(true)}
            />
            <OptionRow
              title={t('team.access.keepShiftOpen')}
              subtitle={t('team.access.keepShiftOpenHint')}
              isSelected={!closesShift}
              onPress={() => setClosesShift(false)}
            />
          </Card>
        </>
      )}
      <FormActions
        form={form}
        submitLabel={t(
          isDeactivated && form.failureMessage ? 'common.retry' : 'team.access.deactivate',
        )}
        isDestructive
        confirmsDiscard={false}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}
