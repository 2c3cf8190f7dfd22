import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/feedback/Banner';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { Screen } from '@/components/layout/Screen';
import { ReasonFieldGroup, type ReasonAction } from '@/components/reasons/ReasonFieldGroup';
import { StoreField } from '@/components/stores/StoreField';
import { SPACING } from '@/constants/layout';
import type { Form } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { useServerTimeMs } from '@/hooks/useTime';
import type { Shift } from '@/types/api';
import type { QueryState } from '@/types/query';
import { t } from '@/utils/locale';
import { resolveClockOut, type ShiftFormValues } from '@/utils/shiftForm';
import { getDatePart, getTimePart, getWallClock } from '@/utils/wallClock';

import { applyDryRunError } from './applyDryRunError';
import { ClockOutField } from './ClockOutField';

interface ShiftFormScreenProps {
  header: ReactNode;
  form: Form<ShiftFormValues>;
  dryRun: Pick<QueryState<Pick<Shift, 'durationMinutes'>>, 'currentData' | 'error'>;
  reasonAction: ReasonAction;
  submitLabel: string;
  /** Shown above the fields. */
  notice?: string;
  memberField?: ReactNode;
}

/** The layout of every form that takes a shift's store, times and a reason. */
export function ShiftFormScreen({
  header,
  form: baseForm,
  dryRun,
  reasonAction,
  submitLabel,
  notice,
  memberField,
}: ShiftFormScreenProps): ReactNode {
  const form = applyDryRunError(baseForm, dryRun.error);
  const { storeId, clockIn, clockOut } = form.values;
  const stores = useStores().filter(({ id, archived }) => !archived || id === storeId);
  const store = stores.find(({ id }) => id === storeId);
  const nowMs = useServerTimeMs();

  function changeClockIn(date: string, time: string): void {
    const nextClockIn = `${date}T${time}`;
    form.changeValues({
      clockIn: nextClockIn,
      clockOut: clockOut && resolveClockOut(nextClockIn, getTimePart(clockOut)),
    });
  }

  return (
    <Screen header={header}>
      <Banner tone="info" message={notice} />
      <FieldGroup>
        {memberField}
        <StoreField {...form.getFieldProps('storeId')} stores={stores} />
      </FieldGroup>
      <FieldGroup>
        <DateTimeField
          mode="date"
          label={t('shiftEditor.date')}
          value={getDatePart(clockIn)}
          maximumDate={store && getDatePart(getWallClock(nowMs, store.utcOffsetMinutes))}
          onChange={(date) => changeClockIn(date, getTimePart(clockIn))}
        />
        <DateTimeField
          mode="time"
          label={t('shiftEditor.clockInTime')}
          value={getTimePart(clockIn)}
          error={form.getFieldProps('clockIn').error}
          onChange={(time) => changeClockIn(getDatePart(clockIn), time)}
        />
        {clockOut !== '' && (
          <ClockOutField
            {...form.getFieldProps('clockOut')}
            clockIn={clockIn}
            durationMinutes={dryRun.currentData?.durationMinutes}
          />
        )}
      </FieldGroup>
      <ReasonFieldGroup {...form.getFieldProps('reason')} action={reasonAction} />
      <View style={styles.actions}>
        <FormActions
          form={form}
          submitLabel={submitLabel}
          topFieldNames={['memberId', 'storeId']}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Not a fixed footer: on a small phone, that would leave the required reason out of view.
  actions: { marginTop: 'auto', marginBottom: -SPACING.sm, gap: SPACING.sm },
});
