import type { ReactNode } from 'react';
import { object } from 'yup';

import { FieldGroup } from '@/components/inputs/FieldGroup';
import { FormActions } from '@/components/inputs/FormActions';
import { TextField } from '@/components/inputs/TextField';
import { useForm } from '@/hooks/useForm';
import { noteSchema } from '@/utils/fieldSchemas';
import { t } from '@/utils/locale';

const schema = object({ note: noteSchema });

interface DraftNoteFormProps {
  initialNote: string;
  onSubmit: (note: string) => void;
}

export function DraftNoteForm({ initialNote, onSubmit }: DraftNoteFormProps): ReactNode {
  const form = useForm({
    initialValues: { note: initialNote },
    schema,
    onSubmit: ({ note }) => onSubmit(note.trim()),
  });
  return (
    <>
      <FieldGroup>
        <TextField
          {...form.getFieldProps('note')}
          label={t('common.note')}
          placeholder={t('drafts.noteHint')}
          multiline
          autoFocus
        />
      </FieldGroup>
      <FormActions form={form} submitLabel={t('common.save')} />
    </>
  );
}
