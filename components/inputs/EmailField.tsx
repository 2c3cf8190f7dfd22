import type { ReactNode } from 'react';

import { t } from '@/utils/locale';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField(fieldProps: Omit<TextFieldProps, 'label'>): ReactNode {
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
