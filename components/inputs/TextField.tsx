import { useRef, useState, type ReactNode } from 'react';
import { Pressable, type TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { BaseTextInput } from './BaseTextInput';
import { FieldLayout } from './FieldLayout';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'onChange' | 'onChangeText' | 'onFocus' | 'onBlur' | 'style'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  trailing?: ReactNode;
}

const NEXT_FIELD_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Belongs in a FieldGroup. With `returnKeyType="next"`, the return key moves to the next field. */
export function TextField({
  label,
  onChange,
  error,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
      <FieldLayout label={label} error={error} isFocused={isFocused} trailing={trailing}>
        <BaseTextInput
          ref={inputRef}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...(inputProps.returnKeyType === 'next' && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
      </FieldLayout>
    </Pressable>
  );
}
