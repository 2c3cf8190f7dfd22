import { Decimal } from 'decimal.js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldHint } from '@/components/inputs/FieldHint';
import { SPACING } from '@/constants/layout';
import { useDailySalesForm } from '@/hooks/finance/useDailySalesForm';
import { useIsNarrow } from '@/hooks/useLayoutSize';
import { useProfile } from '@/hooks/useProfile';
import {
  useListFinanceEntriesQuery,
  type FinanceEntry,
  type Store,
} from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { formatMoney, getCurrencySign } from '@/utils/numberFormat';

import { Banner } from '../feedback/Banner';
import { StatusChip } from '../feedback/StatusChip';
import { DateTimeField } from '../inputs/DateTimeField';
import { FieldGroup } from '../inputs/FieldGroup';
import { FormActions } from '../inputs/FormActions';
import { TextField } from '../inputs/TextField';
import { Screen } from '../layout/Screen';
import { Section } from '../lists/Section';

import { CategoryField } from './CategoryField';

const MAX_STORED_SALE_COUNT = 200;

interface DailySalesFormScreenProps {
  header: ReactNode;
  stores: Store[];
  initialDate: string;
  initialCategory: string;
}

function StoredSalesChip({
  sales,
  isStacked,
}: {
  sales: FinanceEntry[];
  isStacked: boolean;
}): ReactNode {
  const { currency } = useProfile().organisation;
  if (sales.length === 0) return null;

  const amount = formatMoney(Decimal.sum(...sales.map((sale) => sale.amount)).toFixed(), currency);
  const isWeekly = sales.some(({ period }) => period === 'week');
  return (
    <View style={isStacked ? styles.stackedChip : styles.chip}>
      <StatusChip
        tone="success"
        icon="check"
        label={
          isWeekly
            ? t('finance.dailySales.coveredByWeek')
            : t('finance.dailySales.entered', { amount })
        }
      />
    </View>
  );
}

export function DailySalesFormScreen({
  header,
  stores,
  initialDate,
  initialCategory,
}: DailySalesFormScreenProps): ReactNode {
  const { currency } = useProfile().organisation;
  const { form, rows, total, overlapWarning } = useDailySalesForm(
    stores,
    initialDate,
    initialCategory,
  );
  const date = form.values.periodStart;
  const { currentData: storedSales } = useListFinanceEntriesQuery(
    { kind: 'sale', from: date, to: date, limit: MAX_STORED_SALE_COUNT },
    { refetchOnMountOrArgChange: true },
  );

  const isNarrow = useIsNarrow();
  const renderStoredSales = (storeId: string): ReactNode => (
    <StoredSalesChip
      sales={storedSales?.items.filter((sale) => sale.storeId === storeId) ?? []}
      isStacked={isNarrow}
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <Banner tone="warning" message={overlapWarning} />
          <FormActions form={form} submitLabel={t('finance.dailySales.save')} />
        </>
      }
    >
      <FieldGroup>
        <DateTimeField
          {...form.getFieldProps('periodStart')}
          mode="date"
          label={t('finance.periodStarts.day')}
        />
        <CategoryField {...form.getFieldProps('category')} kind="sale" />
      </FieldGroup>
      <Section
        title={t('finance.dailySales.amounts')}
        detail={t('finance.dailySales.total', { amount: formatMoney(total, currency) })}
      >
        {rows.map(({ storeId, storeName, fieldName }, rowIndex) => (
          <View key={storeId}>
            <TextField
              {...form.getFieldProps(fieldName)}
              label={storeName}
              placeholder={t('finance.dailySales.placeholder', {
                currencySign: getCurrencySign(currency),
              })}
              inputMode="decimal"
              returnKeyType={rowIndex < rows.length - 1 ? 'next' : 'done'}
              trailing={!isNarrow && renderStoredSales(storeId)}
            />
            {isNarrow && renderStoredSales(storeId)}
          </View>
        ))}
      </Section>
      <FieldHint text={t('finance.dailySales.help')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '55%' },
  stackedChip: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
