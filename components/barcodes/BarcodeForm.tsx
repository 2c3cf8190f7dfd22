import { useState, type ReactNode } from 'react';
import { object } from 'yup';

import { IconButton } from '@/components/buttons/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useForm } from '@/hooks/useForm';
import { findBarcodeError, hasWrongCheckDigit, normalizeBarcode } from '@/utils/barcodes';
import { createTextSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';

const schema = object({
  text: createTextSchema((text) => findBarcodeError(normalizeBarcode(text))),
});

/** Takes a typed barcode and submits it normalized. A wrong check digit needs a second press. */
export function BarcodeForm({ onSubmit }: { onSubmit: (barcode: string) => void }): ReactNode {
  const [hasLetterKeys, setHasLetterKeys] = useState(false);
  const [unconfirmedText, setUnconfirmedText] = useState<string>();
  const form = useForm({
    initialValues: { text: '' },
    schema,
    onSubmit: ({ text }) => {
      const barcode = normalizeBarcode(text);
      if (hasWrongCheckDigit(barcode) && text !== unconfirmedText) setUnconfirmedText(text);
      else onSubmit(barcode);
    },
  });
  const warning = form.values.text === unconfirmedText ? t('drafts.wrongCheckDigit') : undefined;
  useAnnouncement(warning);

  return (
    <>
      <FieldGroup>
        <TextField
          {...form.getFieldProps('text')}
          label={t('drafts.barcode')}
          inputMode={hasLetterKeys ? 'text' : 'numeric'}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onSubmitEditing={form.submitForm}
          trailing={
            <IconButton
              icon={hasLetterKeys ? 'numeric' : 'alphabetical-variant'}
              label={t(hasLetterKeys ? 'drafts.showDigitKeys' : 'drafts.showLetterKeys')}
              onPress={() => setHasLetterKeys(!hasLetterKeys)}
            />
          }
        />
      </FieldGroup>
      <Banner tone="warning" message={warning} />
      <FormActions
        form={form}
        submitLabel={t(warning ? 'drafts.useAnyway' : 'drafts.next')}
        confirmsDiscard={false}
      />
    </>
  );
}
