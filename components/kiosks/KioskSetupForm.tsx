import type { ReactNode } from 'react';
import { object } from 'yup';

import { Banner } from '@/components/feedback/Banner';
import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { useUnsentDraftWarning } from '@/hooks/drafts/useDrafts';
import { useForm } from '@/hooks/useForm';
import { useAppDispatch } from '@/store/hooks';
import { enterKioskMode } from '@/store/thunks/kioskThunks';
import type { Store } from '@/types/api';
import { createNameSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';

const schema = object({ name: createNameSchema('kiosks.nameRequired') });

export function KioskSetupForm({ store }: { store: Store }): ReactNode {
  const dispatch = useAppDispatch();
  const draftWarning = useUnsentDraftWarning();
  const form = useForm({
    initialValues: { name: '' },
    schema,
    onSubmit: ({ name }) => dispatch(enterKioskMode({ storeId: store.id, name })).unwrap(),
  });

  return (
    <>
      <FieldGroup>
        <TextField
          {...form.getFieldProps('name')}
          label={t('kiosks.name')}
          placeholder={t('kiosks.namePlaceholder')}
          returnKeyType="done"
        />
      </FieldGroup>
      <Banner tone="info" message={t('kiosks.signOutWarning', { storeName: store.name })} />
      <Banner tone="warning" message={draftWarning} />
      <FormActions form={form} submitLabel={t('kiosks.start')} />
    </>
  );
}
