import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MemberField } from '@/components/members/MemberField';
import { ShiftFormScreen } from '@/components/shifts/ShiftFormScreen';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useCalendar } from '@/hooks/useTime';
import { useCreateShiftMutation, type Member } from '@/store/api/generatedApi';
import { usePreviewNewShiftQuery } from '@/store/api/shiftsApi';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';
import { buildNewShiftValues, shiftFormSchema, suggestStoreId } from '@/utils/shiftForm';
import { describeShiftFailure } from '@/utils/shifts';

export default function NewShiftScreen(): ReactNode {
  const params = useLocalSearchParams<{ member?: string; store?: string }>();
  const showToast = useShowToast();
  const stores = useStores();
  const { today } = useCalendar();
  const [createShift] = useCreateShiftMutation();
  const form = useForm({
    initialValues: buildNewShiftValues(
      params.member ?? '',
      params.store ?? suggestStoreId(stores, []),
      today,
    ),
    schema: shiftFormSchema,
    describeFailure: describeShiftFailure,
    onSubmit: async (newShiftBody) => {
      await createShift({ newShiftBody }).unwrap();
      showToast(t('shiftEditor.added'));
      navigateBack();
    },
  });
  const { memberId, storeId, clockIn, clockOut } = form.values;
  const dryRun = usePreviewNewShiftQuery(
    memberId && storeId ? { memberId, storeId, clockIn, clockOut } : skipToken,
  );

  function selectMember({ id, storeIds }: Member): void {
    form.changeValues({ memberId: id, storeId: storeId || suggestStoreId(stores, storeIds) });
  }

  return (
    <ShiftFormScreen
      header={<ScreenHeader title={t('shiftEditor.newTitle')} />}
      form={form}
      dryRun={dryRun}
      reasonAction="create"
      submitLabel={t('shiftEditor.saveShift')}
      memberField={
        <MemberField
          memberId={memberId}
          error={form.getFieldProps('memberId').error}
          onChange={selectMember}
        />
      }
    />
  );
}
