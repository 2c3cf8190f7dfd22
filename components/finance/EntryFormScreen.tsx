import type { ReactNode } from 'react';
import { object, string } from 'yup';

import { useShowToast } from '@/context/ToastContext';
import { useOverlapWarning } from '@/hooks/finance/useOverlapWarning';
import { useForm } from '@/hooks/useForm';
import { useProfile } from '@/hooks/useProfile';
import { useStores } from '@/hooks/useStores';
import type { FinanceEntryChanges } from '@/types/api';
import { createDecimalSchema, readDecimal } from '@/utils/fieldSchemas';
import {
  categorySchema,
  ENTRY_KINDS,
  getAmountRules,
  isWageCategory,
} from '@/utils/financeEntries';
import { t, type MessageKey } from '@/utils/locale';
import { navigateBack } from '@/utils/navigation';
import { formatMoney } from '@/utils/numberFormat';

import { SegmentedControl } from '../buttons/SegmentedControl';
import { Banner } from '../feedback/Banner';
import { FieldGroup } from '../inputs/FieldGroup';
import { FormActions } from '../inputs/FormActions';
import { Screen } from '../layout/Screen';
import { StoreField } from '../stores/StoreField';

import { AmountField } from './AmountField';
import { CategoryField } from './CategoryField';
import { PeriodFields } from './PeriodFields';

type EntryValues = Required<FinanceEntryChanges>;

interface EntryFormScreenProps {
  header: ReactNode;
  entryId: string;
  /** `amount` is the text of the field. */
  initialValues: EntryValues;
  /** `amount` is a decimal string. */
  onSave: (fields: EntryValues) => Promise<unknown>;
}

export function EntryFormScreen({
  header,
  entryId,
  initialValues,
  onSave,
}: EntryFormScreenProps): ReactNode {
  const { currency } = useProfile().organisation;
  const stores = useStores();
  const showToast = useShowToast();
  const amountRules = getAmountRules(currency);
  const form = useForm({
    initialValues,
    schema: object({
      amount: createDecimalSchema(amountRules),
      storeId: string().required('finance.storeRequired' satisfies MessageKey),
      category: categorySchema,
    }),
    onSubmit: async (values) => {
      const amount = readDecimal(values.amount, amountRules);
      await onSave({ ...values, amount });
      showToast(t(`finance.entrySaved.${values.kind}`, { amount: formatMoney(amount, currency) }));
      navigateBack();
    },
  });
  const { kind, storeId, category } = form.values;
  const overlapWarning = useOverlapWarning(form.values, storeId ? [{ id: entryId, storeId }] : []);

  return (
    <Screen
      header={header}
      footer={
        <>
          <Banner tone="warning" message={overlapWarning} />
          <FormActions form={form} submitLabel={t(`finance.saveEntry.${kind}`)} />
        </>
      }
    >
      <SegmentedControl
        {...form.getFieldProps('kind')}
        label={t('finance.kind')}
        options={ENTRY_KINDS}
        getOptionLabel={(option) => t(`finance.kinds.${option}`)}
      />
      <FieldGroup>
        <AmountField {...form.getFieldProps('amount')} autoFocus={initialValues.amount === ''} />
        <StoreField {...form.getFieldProps('storeId')} stores={stores} />
        <CategoryField {...form.getFieldProps('category')} kind={kind} />
      </FieldGroup>
      {kind === 'expense' && isWageCategory(category) && (
        <Banner tone="warning" message={t('finance.wagesHint')} />
      )}
      <PeriodFields form={form} />
    </Screen>
  );
}
