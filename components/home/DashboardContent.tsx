import type { ReactNode } from 'react';

import { useServerTimeMs } from '@/hooks/useTime';
import type { CorrectionRequest, Dashboard } from '@/types/api';
import { t } from '@/utils/locale';

import { Section } from '../lists/Section';

import { AttentionSection } from './AttentionSection';
import { buildAttentionItems } from './buildAttentionItems';
import { DashboardStoreRow } from './DashboardStoreRow';
import { SetupChecklist } from './SetupChecklist';
import { WeekProfitCard } from './WeekProfitCard';

interface DashboardContentProps {
  dashboard: Dashboard;
  correctionRequests: CorrectionRequest[];
}

export function DashboardContent({
  dashboard,
  correctionRequests,
}: DashboardContentProps): ReactNode {
  const attentionItems = buildAttentionItems(dashboard, correctionRequests, useServerTimeMs());
  const { setupProgress, stores } = dashboard;

  if (!setupProgress.hasShift && !setupProgress.hasFinanceEntry) {
    // The checklist already asks for the first sales.
    const otherItems = attentionItems.filter(({ type }) => type !== 'missingSales');
    return (
      <>
        <SetupChecklist progress={setupProgress} />
        {otherItems.length > 0 && <AttentionSection items={otherItems} />}
      </>
    );
  }

  return (
    <>
      <WeekProfitCard dashboard={dashboard} />
      <AttentionSection items={attentionItems} />
      {stores.length > 0 && (
        <Section title={t('home.stores')} detail={t('home.profitThisWeek')}>
          {stores.map((store) => (
            <DashboardStoreRow key={store.storeId} store={store} />
          ))}
        </Section>
      )}
    </>
  );
}
