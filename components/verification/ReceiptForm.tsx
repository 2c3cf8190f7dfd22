import type { ReactNode } from 'react';
import { lazy, object, string } from 'yup';

import { ChipRow } from '@/components/buttons/ChipRow';
import { FilterChip } from '@/components/buttons/FilterChip';
import { IconButton } from '@/components/buttons/IconButton';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { QuantityStepper } from '@/components/inputs/QuantityStepper';
import { TextField } from '@/components/inputs/TextField';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useForm } from '@/hooks/useForm';
import { formatDecimalInput } from '@/utils/decimalInput';
import { createDecimalSchema, noteSchema, readDecimal } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';
import {
  describeSentQuantity,
  getQuantityRules,
  isUnlistedLine,
  type LineReceipt,
  type VerificationLine,
} from '@/utils/verification';

const FLAG_REASONS = ['damaged', 'outOfDate', 'wrongItem'] as const;

export type ReceiptField = 'quantity' | 'flagNote';

interface ReceiptFormProps {
  line: VerificationLine;
  focusedField: ReceiptField;
  onSubmit: (receipt: LineReceipt) => void;
}

/** A note flags the line. A blank quantity leaves a listed line uncounted. */
export function ReceiptForm({ line, focusedField, onSubmit }: ReceiptFormProps): ReactNode {
  const rules = getQuantityRules(line);
  const form = useForm({
    initialValues: {
      quantity: formatDecimalInput(line.qtyReceived ?? ''),
      flagNote: line.flagNote,
    },
    schema: object({
      quantity: lazy((text: string) =>
        text.trim() || isUnlistedLine(line) ? createDecimalSchema(rules) : string(),
      ),
      flagNote: noteSchema,
    }),
    onSubmit: ({ quantity, flagNote }) =>
      onSubmit({
        qtyReceived: quantity.trim() ? readDecimal(quantity, rules) : null,
        flagged: flagNote.trim() !== '',
        flagNote: flagNote.trim(),
      }),
  });
  const noteField = form.getFieldProps('flagNote');

  return (
    <>
      <AppText variant="note" color="textMuted" align="center" style={{ marginTop: -SPACING.md }}>
        {joinDetails(describeSentQuantity(line), line.productName && line.barcode)}
      </AppText>
      <QuantityStepper
        {...form.getFieldProps('quantity')}
        label={t('deliveries.verify.received')}
        rules={rules}
        startValue={formatDecimalInput(line.qtySent)}
        autoFocus={focusedField === 'quantity'}
        onSubmitEditing={form.submitForm}
      />
      <FieldGroup>
        <TextField
          {...noteField}
          label={t('deliveries.verify.flagLabel')}
          placeholder={t('deliveries.verify.flagPlaceholder')}
          autoFocus={focusedField === 'flagNote'}
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
          trailing={
            noteField.value !== '' && (
              <IconButton
                icon="flag-remove-outline"
                label={t('deliveries.verify.removeFlag')}
                variant="plain"
                onPress={() => noteField.onChange('')}
              />
            )
          }
        />
      </FieldGroup>
      {noteField.value === '' && (
        <ChipRow>
          {FLAG_REASONS.map((reason) => t(`deliveries.verify.flagReasons.${reason}`)).map(
            (text) => (
              <FilterChip key={text} label={text} onPress={() => noteField.onChange(text)} />
            ),
          )}
        </ChipRow>
      )}
      <FormActions form={form} submitLabel={t('common.save')} />
    </>
  );
}
