import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { Banner } from '@/components/feedback/Banner';
import { StatusChip, type StatusAppearance } from '@/components/feedback/StatusChip';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import type { Payroll } from '@/hooks/reports/usePayroll';
import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import { formatDate, formatDateRange, formatDuration } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatDecimal, formatMoney } from '@/utils/numberFormat';
import type { PayrollStatus } from '@/utils/payroll';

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

export function PayrollSummary({ payroll }: { payroll: Payroll }): ReactNode {
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();
  const { range, status, totals } = payroll;
  const openShifts = (): void => router.navigate({ pathname: '/shifts', params: { ...range } });

  return (
    <>
      <GradientCard
        gradient="neutral"
        stats={[
          {
            label: t('shifts.worked'),
            value: formatDuration(totals.durationMinutes),
            onPress: openShifts,
          },
          { label: t('payroll.hours'), value: formatDecimal(totals.hours, 2), onPress: openShifts },
          { label: t('payroll.people'), value: formatDecimal(totals.memberCount) },
        ]}
      >
        <View style={styles.period}>
          <AppText variant="bodyMedium" color="onGradient">
            {formatDateRange(range, today)}
          </AppText>
          <StatusChip {...APPEARANCE_BY_STATUS[status]} label={t(`payroll.status.${status}`)} />
        </View>
        <View accessible>
          <AppText variant="caption" color="onGradient">
            {t('payroll.grossPay')}
          </AppText>
          <AppText variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(totals.amount, currency)}
          </AppText>
        </View>
      </GradientCard>
      <PayrollNotice payroll={payroll} />
    </>
  );
}

const styles = StyleSheet.create({
  period: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
