import type { ReactNode } from 'react';

import { useProfile } from '@/hooks/useProfile';
import { useCalendar } from '@/hooks/useTime';
import type { FinanceSummary } from '@/types/api';
import { formatDateRange } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { formatMoney, formatPercent } from '@/utils/numberFormat';

import { Card } from '../cards/Card';
import { StatusChip } from '../feedback/StatusChip';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';
import { Section } from '../lists/Section';
import { Sheet } from '../sheets/Sheet';
import { AppText } from '../text/AppText';

import { describeChange } from './describeChange';

const FIGURE_ROWS = [
  { name: 'sales', icon: 'plus', tone: 'neutral' },
  { name: 'expenses', icon: 'minus', tone: 'neutral' },
  { name: 'cashFlow', icon: 'equal', tone: 'primary' },
  { name: 'wages', icon: 'minus', tone: 'neutral' },
  { name: 'profit', icon: 'equal', tone: 'success' },
] as const;

interface FormulaSheetProps {
  summary: FinanceSummary;
  onClose: () => void;
}

export function FormulaSheet({ summary, onClose }: FormulaSheetProps): ReactNode {
  const { currency } = useProfile().organisation;
  const { today } = useCalendar();
  const { comparison } = summary;
  const heading = comparison
    ? t('finance.comparedDates', {
        dates: formatDateRange(comparison.currentPeriod, today),
        previousDates: formatDateRange(comparison.previousPeriod, today),
      })
    : t('finance.noComparison');

  return (
    <Sheet title={t('finance.formulasTitle')} onClose={onClose}>
      <Section title={heading}>
        {FIGURE_ROWS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`finance.figures.${name}`)}
            subtitle={t(`finance.formulas.${name}`)}
            value={formatMoney(summary.totals[name], currency)}
            trailing={comparison && <StatusChip {...describeChange(name, comparison, currency)} />}
          />
        ))}
      </Section>
      <Card variant="rows">
        <ListRow
          leading={<IconTile icon="percent-outline" tone="info" />}
          title={t('finance.wageShare')}
          subtitle={t('finance.formulas.wageShare')}
          value={formatPercent(summary.wageSharePercent)}
        />
      </Card>
      <AppText variant="caption" color="textMuted" align="center">
        {t('finance.weeklySplit')}
      </AppText>
    </Sheet>
  );
}
