import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { CorrectionRequestDetail, Shift } from '@/types/api';
import { formatDate, formatDuration, formatRecentTime, formatTime } from '@/utils/dateFormat';
import { t } from '@/utils/locale';
import { NO_VALUE } from '@/utils/text';

/** In a narrower layout, each label moves above its two values. */
const MIN_THREE_COLUMN_WIDTH = 300;
const FIELD_LABELS = {
  store: 'common.store',
  date: 'shiftEditor.date',
  clockIn: 'shifts.clockIn',
  clockOut: 'shifts.clockOut',
  duration: 'shifts.worked',
} as const;
type FieldName = keyof typeof FIELD_LABELS;

type ComparedShift = Pick<Shift, 'storeName' | 'clockIn' | 'clockOut' | 'durationMinutes'>;

function formatFields({
  storeName,
  clockIn,
  clockOut,
  durationMinutes,
}: ComparedShift): Record<FieldName, string> {
  return {
    store: storeName,
    date: formatDate(clockIn, 'medium'),
    clockIn: formatTime(clockIn),
    clockOut: clockOut ? formatRecentTime(clockOut, clockIn) : NO_VALUE,
    duration: durationMinutes === null ? NO_VALUE : formatDuration(durationMinutes),
  };
}

interface ComparisonRowProps {
  label: string;
  before: string;
  after: string;
  isStacked: boolean;
}

function ComparisonRow({ label, before, after, isStacked }: ComparisonRowProps): ReactNode {
  const isChanged = before !== after;
  return (
    <View
      accessible
      aria-label={t('corrections.comparison', { label, before, after })}
      style={styles.row}
    >
      <AppText
        variant="note"
        color="textMuted"
        style={isStacked ? styles.stackedLabel : styles.cell}
      >
        {label}
      </AppText>
      <AppText color={isChanged ? 'textMuted' : 'text'} align="right" style={styles.cell}>
        {before}
      </AppText>
      <AppText
        variant={isChanged ? 'bodyMedium' : 'body'}
        color={isChanged ? 'primary' : 'text'}
        align="right"
        style={styles.cell}
      >
        {after}
      </AppText>
    </View>
  );
}

/** The recorded times beside the requested ones. The store and date appear only if they change. */
export function CorrectionComparison({ request }: { request: CorrectionRequestDetail }): ReactNode {
  const before = request.before && formatFields(request.before);
  const isStacked = useLayoutSize().width < MIN_THREE_COLUMN_WIDTH;
  const after = formatFields(request);
  const fieldNames: FieldName[] = ['clockIn', 'clockOut', 'duration'];
  if (before && before.date !== after.date) fieldNames.unshift('date');
  // Ids are compared, because `before` keeps the name that the store had at the review.
  if (request.before && request.before.storeId !== request.storeId) fieldNames.unshift('store');

  return (
    <Card variant="rows">
      <View aria-hidden style={styles.row}>
        {!isStacked && <View style={styles.cell} />}
        {[t('corrections.recorded'), t('corrections.requested')].map((heading) => (
          <AppText
            key={heading}
            {...FIXED_TEXT_PROPS}
            variant="label"
            color="textMuted"
            align="right"
            style={styles.cell}
          >
            {heading}
          </AppText>
        ))}
      </View>
      {fieldNames.map((name) => (
        <ComparisonRow
          key={name}
          label={t(FIELD_LABELS[name])}
          before={before?.[name] ?? NO_VALUE}
          after={after[name]}
          isStacked={isStacked}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  cell: { flex: 1 },
  stackedLabel: { width: '100%' },
});
