import type { ReactNode } from 'react';
import { object } from 'yup';

import { Banner } from '@/components/feedback/Banner';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FieldHint } from '@/components/inputs/FieldHint';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useForm } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import type { NewStore, Store } from '@/types/api';
import { createNameSchema, noteSchema } from '@/utils/fieldSchemas';
import { getActiveLocale, t } from '@/utils/locale';

import { TimezoneField } from './TimezoneField';

const schema = object({ name: createNameSchema('stores.nameRequired'), address: noteSchema });

interface StoreFormScreenProps {
  /** Omitted for a new store. */
  store?: Store;
  onSubmit: (values: NewStore) => Promise<void>;
}

export function StoreFormScreen({ store, onSubmit }: StoreFormScreenProps): ReactNode {
  const { name = '', address = '', timezone = getActiveLocale().timezone } = store ?? {};
  const form = useForm({ initialValues: { name, address, timezone }, schema, onSubmit });
  const typedName = form.values.name.trim().toLowerCase();
  const isDuplicateName = useStores().some(
    (other) => other.id !== store?.id && other.name.toLowerCase() === typedName,
  );

  return (
    <Screen
      header={<ScreenHeader title={t(store ? 'stores.editTitle' : 'stores.newTitle')} />}
      footer={<FormActions form={form} submitLabel={t(store ? 'common.save' : 'stores.create')} />}
    >
      <FieldGroup>
        <TextField
          {...form.getFieldProps('name')}
          label={t('stores.name')}
          placeholder={t('stores.namePlaceholder')}
          autoFocus={!store}
          autoCapitalize="words"
          returnKeyType="next"
        />
        <TextField
          {...form.getFieldProps('address')}
          label={t('stores.address')}
          placeholder={t('common.optional')}
          autoComplete="street-address"
          autoCapitalize="words"
          multiline
        />
      </FieldGroup>
      {isDuplicateName && form.hasUnsavedChanges && (
        <Banner tone="warning" message={t('stores.duplicateName')} />
      )}
      <FieldGroup>
        <TimezoneField {...form.getFieldProps('timezone')} />
      </FieldGroup>
      <FieldHint text={t('stores.timezone.hint')} />
    </Screen>
  );
}
