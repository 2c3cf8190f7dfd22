import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { QuantityStepper } from '@/components/inputs/QuantityStepper';
import { TextField } from '@/components/inputs/TextField';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useProduct } from '@/hooks/deliveries/useProduct';
import { useForm } from '@/hooks/useForm';
import type { Unit } from '@/types/api';
import { formatDecimalInput } from '@/utils/decimalInput';
import { createDecimalSchema, readDecimal } from '@/utils/fieldSchemas';
import { t, type MessageKey } from '@/utils/locale';
import { formatUnit, POSITIVE_QUANTITY_RULES, UNITS } from '@/utils/quantities';

const schema = object({
  productName: string()
    .trim()
    .nullable()
    .max(MAX_NAME_LENGTH, 'validation.nameTooLong' satisfies MessageKey),
  quantity: createDecimalSchema(POSITIVE_QUANTITY_RULES),
});

export interface LineValues {
  productName: string | null;
  /** A decimal string above 0. */
  quantity: string;
  unit: Unit;
}

interface LineFormProps {
  /** Normalized. */
  barcode: string;
  /** Omitted for a new line, which takes the product's remembered name and unit. */
  initialValues?: LineValues;
  /** The units of the product's other lines, which are not offered. */
  usedUnits?: Unit[];
  submitLabel: string;
  onSubmit: (values: LineValues) => void;
}

/** The name, quantity and unit of one product. Belongs in a Sheet. */
export function LineForm({
  barcode,
  initialValues,
  usedUnits = [],
  submitLabel,
  onSubmit,
}: LineFormProps): ReactNode {
  const product = useProduct(barcode);
  const units = UNITS.filter((unit) => !usedUnits.includes(unit));
  const defaultName = product?.name ?? '';
  const defaultUnit = units.find((unit) => unit === product?.unit) ?? units[0] ?? 'pcs';

  const form = useForm({
    // A null field shows its default, so a lookup that answers late overwrites nothing typed.
    initialValues: {
      productName: initialValues?.productName ?? null,
      quantity: formatDecimalInput(initialValues?.quantity ?? ''),
      unit: initialValues?.unit ?? null,
    },
    schema,
    onSubmit: ({ productName, quantity, unit }) =>
      onSubmit({
        productName: (productName ?? defaultName).trim() || null,
        quantity: readDecimal(quantity, POSITIVE_QUANTITY_RULES),
        unit: unit ?? defaultUnit,
      }),
  });

  return (
    <>
      <AppText
        variant="note"
        color="textMuted"
        align="center"
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.barcode}
      >
        {barcode}
      </AppText>
      <FieldGroup>
        <TextField
          {...form.getFieldProps('productName')}
          value={form.values.productName ?? defaultName}
          label={t('drafts.productName')}
          placeholder={t('common.optional')}
          returnKeyType="next"
        />
      </FieldGroup>
      <QuantityStepper
        {...form.getFieldProps('quantity')}
        label={t('drafts.quantity')}
        rules={POSITIVE_QUANTITY_RULES}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <SegmentedControl
        label={t('drafts.unit')}
        options={units}
        getOptionLabel={formatUnit}
        value={form.values.unit ?? defaultUnit}
        onChange={form.getFieldProps('unit').onChange}
      />
      <FormActions form={form} submitLabel={submitLabel} />
    </>
  );
}

const styles = StyleSheet.create({
  // Reads as the subtitle of the sheet's title.
  barcode: { marginTop: -SPACING.md },
});
