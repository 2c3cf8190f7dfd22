import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ShiftFormScreen } from '@/components/shifts/ShiftFormScreen';
import { ShiftLoader } from '@/components/shifts/ShiftLoader';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useEditShiftMutation, type Shift } from '@/store/api/generatedApi';
import { usePreviewShiftEditQuery } from '@/store/api/shiftsApi';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';
import {
  buildShiftValues,
  createShiftEditSchema,
  getShiftChanges,
  hasShiftChanges,
} from '@/utils/shiftForm';
import { describeShiftFailure } from '@/utils/shifts';

function EditShiftForm({ loadedShift }: { loadedShift: Shift }): ReactNode {
  // Compared with a live update, an untouched field would count as changed and undo that update.
  const [shift] = useState(loadedShift);
  const showToast = useShowToast();
  const stores = useStores();
  const [editShift] = useEditShiftMutation();
  const form = useForm({
    initialValues: buildShiftValues(shift),
    schema: createShiftEditSchema(shift),
    describeFailure: describeShiftFailure,
    onSubmit: async (values) => {
      const shiftEditBody = { ...getShiftChanges(shift, values, stores), reason: values.reason };
      await editShift({ id: shift.id, shiftEditBody }).unwrap();
      showToast(t('shiftEditor.saved'));
      navigateBack();
    },
  });
  const changes = getShiftChanges(shift, form.values, stores);
  const hasChanges = hasShiftChanges(shift, form.values);
  const dryRun = usePreviewShiftEditQuery(
    hasChanges ? { id: shift.id, shiftEditBody: changes } : skipToken,
  );

  return (
    <ShiftFormScreen
      header={<ScreenHeader title={t('shiftEditor.editTitle')} subtitle={shift.memberName} />}
      form={form}
      dryRun={hasChanges ? dryRun : { currentData: shift }}
      reasonAction="edit"
      submitLabel={t('shiftEditor.saveChanges')}
      notice={shift.status === 'confirmed' ? t('shiftEditor.confirmationReset') : undefined}
    />
  );
}

export default function EditShiftScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ShiftLoader shiftId={id} title={t('shiftEditor.editTitle')}>
      {(shift) => <EditShiftForm key={shift.id} loadedShift={shift} />}
    </ShiftLoader>
  );
}
