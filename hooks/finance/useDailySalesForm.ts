import { Decimal } from 'decimal.js';
import { useState } from 'react';
import { object, string } from 'yup';

import { useDevice } from '@/context/DeviceContext';
import { useShowToast } from '@/context/ToastContext';
import { useCreateFinanceEntriesMutation, type Store } from '@/store/api/generatedApi';
import { parseDecimalInput } from '@/utils/decimalInput';
import { findDecimalError, readDecimal } from '@/utils/fieldSchemas';
import { categorySchema, getAmountRules } from '@/utils/financeEntries';
import { t } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';

import { useForm, type Form } from '../useForm';
import { useProfile } from '../useProfile';

import { useOverlapWarning } from './useOverlapWarning';

type AmountFieldName = `amount${number}`;
type DailySalesValues = Record<'periodStart' | 'category' | AmountFieldName, string>;

interface SalesRow {
  /** The id of the entry. A retry after a lost reply repeats it, so the entry is stored once. */
  id: string;
  storeId: string;
  storeName: string;
  fieldName: AmountFieldName;
}

interface DailySalesForm {
  form: Form<DailySalesValues>;
  rows: SalesRow[];
  /** The sum of the valid amounts. */
  total: string;
  overlapWarning: string | undefined;
}

const DAILY_SALE = { kind: 'sale', period: 'day' } as const;

export function useDailySalesForm(
  stores: Store[],
  initialDate: string,
  initialCategory: string,
): DailySalesForm {
  const { generateId } = useDevice();
  const showToast = useShowToast();
  const rules = getAmountRules(useProfile().organisation.currency);
  const [createEntries] = useCreateFinanceEntriesMutation();
  const [rows] = useState(() =>
    stores.map<SalesRow>(({ id, name }, storeIndex) => ({
      id: generateId(),
      storeId: id,
      storeName: name,
      fieldName: `amount${storeIndex}`,
    })),
  );

  function getFilledRows(values: DailySalesValues): (SalesRow & { text: string })[] {
    return rows
      .map((row) => ({ ...row, text: values[row.fieldName]?.trim() ?? '' }))
      .filter(({ text }) => text !== '');
  }

  // A blank field is skipped. If all are blank, the first one shows the error.
  const amountSchema = string().test((text = '', { path, parent, createError }) => {
    const isRequired =
      path === rows[0]?.fieldName && getFilledRows(parent as DailySalesValues).length === 0;
    if (text.trim() === '' && !isRequired) return true;
    const message = findDecimalError(text, {
      ...rules,
      requiredMessage: 'finance.dailySales.amountRequired',
    });
    return message ? createError({ message }) : true;
  });

  const form = useForm<DailySalesValues>({
    initialValues: {
      periodStart: initialDate,
      category: initialCategory,
      ...Object.fromEntries(rows.map(({ fieldName }) => [fieldName, ''])),
    },
    schema: object({
      category: categorySchema,
      ...Object.fromEntries(rows.map(({ fieldName }) => [fieldName, amountSchema])),
    }),
    onSubmit: async (values) => {
      const { periodStart, category } = values;
      const entries = getFilledRows(values).map(({ id, storeId, text }) => ({
        ...DAILY_SALE,
        id,
        storeId,
        periodStart,
        category,
        amount: readDecimal(text, rules),
      }));
      await createEntries({ financeEntryBatch: { entries } }).unwrap();
      showToast(t('finance.dailySales.saved', { count: entries.length }));
      navigateBack();
    },
  });

  const filledRows = getFilledRows(form.values);
  const amounts = filledRows.map(
    ({ text }) => parseDecimalInput(text, rules.maxDecimalPlaces).value ?? 0,
  );
  const overlapWarning = useOverlapWarning({ ...form.values, ...DAILY_SALE }, filledRows);
  return { form, rows, total: Decimal.sum(0, ...amounts).toFixed(), overlapWarning };
}
