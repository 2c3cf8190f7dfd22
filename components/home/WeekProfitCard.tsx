import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HeadlineFigure } from '@/components/cards/HeadlineFigure';
import { useProfile } from '@/hooks/useProfile';
import type { Dashboard } from '@/types/api';
import { t } from '@/utils/locale';
import { formatMoney, formatPercent } from '@/utils/numberFormat';

import { GradientCard } from '../cards/GradientCard';

export function WeekProfitCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { currency } = useProfile().organisation;
  const { week, totals, wageSharePercent, openShiftCount, stores } = dashboard;
  const storeWithOpenShift = stores.find(({ openShifts }) => openShifts.length > 0);
  const openFinance = (): void => router.navigate({ pathname: '/finance', params: { ...week } });

  return (
    <GradientCard
      gradient="neutral"
      stats={[
        {
          label: t('finance.figures.sales'),
          value: formatMoney(totals.sales, currency),
          onPress: openFinance,
        },
        {
          label: t('finance.wageShare'),
          value: formatPercent(wageSharePercent),
          onPress: openFinance,
        },
        {
          label: t('shifts.inNow'),
          value: t('shifts.peopleCount', { count: openShiftCount }),
          onPress:
            storeWithOpenShift &&
            (() => router.navigate(`/attendance?store=${storeWithOpenShift.storeId}`)),
        },
      ]}
    >
      <HeadlineFigure
        label={t('home.profitThisWeek')}
        value={formatMoney(totals.profit, currency)}
        onPress={openFinance}
      />
    </GradientCard>
  );
}
