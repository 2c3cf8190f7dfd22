import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ShiftFormScreen } from '@/components/shifts/ShiftFormScreen';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useStores } from '@/hooks/useStores';
import { useCalendar, useServerTimeMs } from '@/hooks/useTime';
import { usePreviewCorrectionRequestQuery } from '@/store/api/correctionsApi';
import {
  useCreateCorrectionRequestMutation,
  type CorrectionRequestBody,
  type Shift,
} from '@/store/api/generatedApi';
import { formatDayAndTime, formatRecentTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';
import {
  buildNewShiftValues,
  buildShiftValues,
  getShiftChanges,
  hasShiftChanges,
  shiftFormSchema,
  suggestClockOut,
  suggestStoreId,
  type ShiftFormValues,
} from '@/utils/shiftForm';
import { describeShiftFailure, isLongShift } from '@/utils/shifts';

function describeRecordedTimes({ clockIn, clockOut }: Shift): string {
  return clockOut
    ? t('corrections.recordedNotice', {
        clockIn: formatDayAndTime(clockIn),
        clockOut: formatRecentTime(clockOut, clockIn),
      })
    : t('corrections.openNotice');
}

/** Asks the owner to correct `shift` or, without one, to add a missed shift. */
export function CorrectionFormScreen({ shift }: { shift?: Shift }): ReactNode {
  const showToast = useShowToast();
  const { member } = useProfile();
  const stores = useStores();
  const { today } = useCalendar();
  const nowMs = useServerTimeMs();
  const [createRequest] = useCreateCorrectionRequestMutation();

  function buildInitialValues(): ShiftFormValues {
    if (!shift)
      return buildNewShiftValues(member.id, suggestStoreId(stores, member.storeIds), today);
    const values = buildShiftValues(shift);
    const isClockOutMissed = shift.durationMinutes === null || isLongShift(shift.durationMinutes);
    return {
      ...values,
      clockOut: values.clockOut || suggestClockOut(shift, stores, nowMs),
      reason: isClockOutMissed ? t('shiftEditor.reasons.forgotToClockOut') : '',
    };
  }

  function buildRequestBody(values: ShiftFormValues): CorrectionRequestBody {
    return {
      shiftId: shift?.id,
      storeId: values.storeId,
      clockIn: shift?.clockIn ?? values.clockIn,
      clockOut: shift?.clockOut ?? values.clockOut,
      ...(shift && getShiftChanges(shift, values, stores)),
    };
  }

  const form = useForm({
    initialValues: buildInitialValues(),
    schema: shiftFormSchema,
    describeFailure: describeShiftFailure,
    onSubmit: async (values) => {
      const correctionRequestBody = { ...buildRequestBody(values), reason: values.reason };
      await createRequest({ correctionRequestBody }).unwrap();
      showToast(t('corrections.sent'));
      navigateBack();
    },
  });
  const hasChanges = !shift || hasShiftChanges(shift, form.values);
  const dryRun = usePreviewCorrectionRequestQuery(
    hasChanges ? buildRequestBody(form.values) : skipToken,
  );

  return (
    <ShiftFormScreen
      header={
        <ScreenHeader title={t(shift ? 'corrections.editTitle' : 'corrections.missedTitle')} />
      }
      form={form}
      dryRun={hasChanges ? dryRun : { currentData: shift }}
      reasonAction={shift ? 'requestEdit' : 'requestShift'}
      submitLabel={t('corrections.send')}
      notice={shift && describeRecordedTimes(shift)}
    />
  );
}
