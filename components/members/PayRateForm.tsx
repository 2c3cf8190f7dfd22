import type { ReactNode } from 'react';
import { object } from 'yup';

import { Banner } from '@/components/feedback/Banner';
import { DateTimeField } from '@/components/inputs/DateTimeField';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FieldHint } from '@/components/inputs/FieldHint';
import { FormActions } from '@/components/inputs/FormActions';
import { useShowToast } from '@/context/ToastContext';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useEditMemberMutation, type MemberDetail } from '@/store/api/generatedApi';
import { formatDate } from '@/utils/dateFormat';
import { formatDecimalInput } from '@/utils/decimalInput';
import { readDecimal } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { HOURLY_RATE_RULES, hourlyRateSchema } from '@/utils/members';
import { formatMoney } from '@/utils/numberFormat';

import { HourlyRateField } from './HourlyRateField';

const schema = object({ hourlyRate: hourlyRateSchema });

/** Says which wages a rate that starts on `date` would affect. */
function RateChangeNotice({ member, date }: { member: MemberDetail; date: string }): ReactNode {
  const { currency } = useProfile().organisation;
  const { today, hasShifts, payRates } = member;
  if (!hasShifts && date <= today) return <FieldHint text={t('team.pay.replacesFirstRate')} />;

  const nextRate = payRates
    .filter(({ effectiveFrom }) => effectiveFrom && effectiveFrom > date)
    .at(-1);
  return (
    <>
      {date < today ? (
        <Banner
          tone="warning"
          message={t('team.pay.recalculatesWages', { date: formatDate(date, 'shortWithYear') })}
        />
      ) : (
        <FieldHint text={t('team.pay.keepsEarlierWages')} />
      )}
      {nextRate?.effectiveFrom && (
        <Banner
          tone="info"
          message={t('team.pay.endsAtNextChange', {
            date: formatDate(nextRate.effectiveFrom, 'shortWithYear'),
            amount: formatMoney(nextRate.hourlyRate, currency),
          })}
        />
      )}
    </>
  );
}

export function PayRateForm({
  member,
  initialDate,
  onSaved,
}: {
  member: MemberDetail;
  initialDate: string;
  onSaved: () => void;
}): ReactNode {
  const showToast = useShowToast();
  const [editMember] = useEditMemberMutation();
  const form = useForm({
    initialValues: {
      hourlyRate: formatDecimalInput(member.hourlyRate),
      rateEffectiveFrom: initialDate,
    },
    schema,
    onSubmit: async (values) => {
      const hourlyRate = readDecimal(values.hourlyRate, HOURLY_RATE_RULES);
      await editMember({ id: member.id, memberChanges: { ...values, hourlyRate } }).unwrap();
      showToast(t('team.pay.saved'));
      onSaved();
    },
  });

  return (
    <>
      <FieldGroup>
        <HourlyRateField {...form.getFieldProps('hourlyRate')} selectTextOnFocus />
        <DateTimeField
          {...form.getFieldProps('rateEffectiveFrom')}
          label={t('team.pay.appliesFrom')}
          mode="date"
        />
      </FieldGroup>
      <RateChangeNotice member={member} date={form.values.rateEffectiveFrom} />
      <FormActions form={form} submitLabel={t('team.pay.save')} />
    </>
  );
}
