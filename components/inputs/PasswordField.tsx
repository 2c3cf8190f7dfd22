import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/buttons/IconButton';
import { t } from '@/utils/locale';

import { TextField, type TextFieldProps } from './TextField';

interface PasswordFieldProps extends TextFieldProps {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField(fieldProps: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
