import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Banner } from '@/components/feedback/Banner';
import { FormActions } from '@/components/inputs/FormActions';
import { ReasonFieldGroup } from '@/components/reasons/ReasonFieldGroup';
import { Sheet } from '@/components/sheets/Sheet';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useCalendar, useServerTimeMs } from '@/hooks/useTime';
import { useForceClockOutMutation, type Shift } from '@/store/api/generatedApi';
import { usePreviewClockOutQuery } from '@/store/api/shiftsApi';
import { formatDuration, formatRecentTime, formatTime } from '@/utils/dateFormat';
import { reasonFormSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { suggestClockOut } from '@/utils/shiftForm';
import { describeShiftFailure, getShiftMinutes } from '@/utils/shifts';
import { getFirstName } from '@/utils/text';

import { applyDryRunError } from './applyDryRunError';
import { ClockOutField } from './ClockOutField';

const TIME_OPTIONS = ['now', 'picked'] as const;
type TimeOption = (typeof TIME_OPTIONS)[number];

interface ForceClockOutProps {
  shift: Shift;
  onClose: () => void;
}

function ForceClockOutForm({ shift, onClose }: ForceClockOutProps): ReactNode {
  const showToast = useShowToast();
  const stores = useStores();
  const { today } = useCalendar();
  const nowMs = useServerTimeMs();
  const [forceClockOut] = useForceClockOutMutation();
  // The member of a stale shift left long ago, so the current time is rarely its end.
  const [timeOption, setTimeOption] = useState<TimeOption>(shift.needsAttention ? 'picked' : 'now');
  const isTimePicked = timeOption === 'picked';

  const baseForm = useForm({
    initialValues: {
      clockOut: suggestClockOut(shift, stores, nowMs),
      reason: shift.needsAttention ? t('shiftEditor.reasons.forgotToClockOut') : '',
    },
    schema: reasonFormSchema,
    describeFailure: describeShiftFailure,
    onSubmit: async (values) => {
      const forceOutBody = isTimePicked ? values : { reason: values.reason };
      await forceClockOut({ id: shift.id, forceOutBody }).unwrap();
      showToast(t('shiftEditor.clockedOut', { name: getFirstName(shift.memberName) }));
      onClose();
    },
  });
  const { clockOut } = baseForm.values;
  const dryRun = usePreviewClockOutQuery(
    isTimePicked ? { id: shift.id, forceOutBody: { clockOut } } : skipToken,
  );
  const form = applyDryRunError(baseForm, dryRun.error);

  return (
    <>
      <Banner
        tone={shift.needsAttention ? 'warning' : 'info'}
        icon={shift.needsAttention ? 'clock-alert-outline' : 'clock-outline'}
        message={t('shiftEditor.openFor', {
          duration: formatDuration(getShiftMinutes(shift, nowMs)),
          time: formatRecentTime(shift.clockIn, today),
          storeName: shift.storeName,
        })}
      />
      <SegmentedControl
        label={t('shiftEditor.timeOptionsLabel')}
        options={TIME_OPTIONS}
        getOptionLabel={(option) => t(`shiftEditor.timeOptions.${option}`)}
        value={timeOption}
        onChange={setTimeOption}
      />
      <ReasonFieldGroup {...form.getFieldProps('reason')} action="forceOut">
        {isTimePicked && (
          <ClockOutField
            {...form.getFieldProps('clockOut')}
            clockIn={shift.clockIn}
            durationMinutes={dryRun.currentData?.durationMinutes}
          />
        )}
      </ReasonFieldGroup>
      <FormActions
        form={form}
        submitLabel={
          isTimePicked
            ? t('shiftEditor.clockOutAt', { time: formatTime(clockOut) })
            : t('shiftEditor.clockOutNow')
        }
      />
    </>
  );
}

export function ForceClockOutSheet({ shift, onClose }: ForceClockOutProps): ReactNode {
  return (
    <Sheet
      title={t('shiftEditor.clockOutMember', { name: getFirstName(shift.memberName) })}
      onClose={onClose}
    >
      <ForceClockOutForm shift={shift} onClose={onClose} />
    </Sheet>
  );
}
