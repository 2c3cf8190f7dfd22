import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { HeadlineFigure } from '@/components/cards/HeadlineFigure';
import { RangeStepper } from '@/components/dates/RangeStepper';
import { Banner } from '@/components/feedback/Banner';
import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import { SPACING } from '@/constants/layout';
import type { Payroll } from '@/hooks/payroll/usePayroll';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { DateRange } from '@/types/dates';
import { formatDate, formatDateRange, formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatDecimal, formatMoney } from '@/utils/numberFormat';
import type { PayrollStatus } from '@/utils/payroll';
import { NO_VALUE } from '@/utils/text';

const APPEARANCE_BY_STATUS: Record<PayrollStatus, StatusAppearance> = {
  inProgress: { tone: 'info', icon: 'clock-outline' },
  unresolved: { tone: 'warning', icon: 'alert-circle-outline' },
  ready: { tone: 'success', icon: 'check' },
  partlyClosed: { tone: 'neutral', icon: 'lock-outline' },
  closed: { tone: 'success', icon: 'lock-outline' },
};

function PayrollNotice({ payroll: { status, range, checklist } }: { payroll: Payroll }): ReactNode {
  const { today } = useCalendar();
  if (status === 'inProgress') {
    const date = formatDate(range.to, 'medium');
    return <Banner tone="info" message={t('payroll.notices.inProgress', { date })} />;
  }

  const [closedPeriod] = checklist.closedPeriods;
  if (!closedPeriod) return null;
  return (
    <Banner
      tone={status === 'closed' ? 'success' : 'warning'}
      icon="lock-outline"
      message={
        status === 'closed'
          ? t('payroll.notices.closed')
          : t('payroll.notices.partlyClosed', { dates: formatDateRange(closedPeriod, today) })
      }
      onPress={() => router.navigate('/pay-periods')}
    />
  );
}

interface PayrollSummaryProps {
  /** Undefined until it has loaded. The card stays, so that the range can be changed meanwhile. */
  payroll: Payroll | undefined;
  range: DateRange;
  onRangeChange: (range: DateRange) => void;
}

export function PayrollSummary({ payroll, range, onRangeChange }: PayrollSummaryProps): ReactNode {
  const { currency } = useProfile().organisation;
  const { status, totals } = payroll ?? {};
  const openShifts = (): void => router.navigate({ pathname: '/shifts', params: { ...range } });
  const hasNothingToClose = status === 'ready' && totals?.memberCount === 0;

  return (
    <>
      <GradientCard
        gradient="neutral"
        stats={[
          {
            label: t('shifts.worked'),
            value: totals ? formatDuration(totals.durationMinutes) : NO_VALUE,
            onPress: openShifts,
          },
          {
            label: t('payroll.decimalHours'),
            value: totals ? formatDecimal(totals.hours, 2) : NO_VALUE,
            onPress: openShifts,
          },
          {
            label: t('payroll.people'),
            value: totals ? formatDecimal(totals.memberCount) : NO_VALUE,
          },
        ]}
      >
        <RangeStepper range={range} onChange={onRangeChange} />
        <View style={styles.headline}>
          <HeadlineFigure
            label={t('payroll.grossPay')}
            value={totals ? formatMoney(totals.amount, currency) : NO_VALUE}
            variant="title"
            onPress={openShifts}
          />
          {status && !hasNothingToClose && (
            <StatusChip {...APPEARANCE_BY_STATUS[status]} label={t(`payroll.status.${status}`)} />
          )}
        </View>
      </GradientCard>
      {payroll && <PayrollNotice payroll={payroll} />}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
