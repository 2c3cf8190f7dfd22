import type { ReactNode } from 'react';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/types/icons';

import { FieldLayout } from './FieldLayout';

interface PickerFieldProps {
  label: string;
  /** Undefined until the user has chosen a value. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** Replaces the icon. */
  trailing?: ReactNode;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or sheet. Belongs in a FieldGroup. */
export function PickerField({
  label,
  valueText,
  placeholder = '',
  icon = 'chevron-down',
  trailing = <Icon name={icon} color="textMuted" />,
  error,
  onPress,
}: PickerFieldProps): ReactNode {
  const text = valueText ?? placeholder;
  return (
    <Touchable aria-label={`${label}: ${text}`} accessibilityHint={error} onPress={onPress}>
      <FieldLayout label={label} error={error} trailing={trailing}>
        <AppText color={valueText ? 'text' : 'textMuted'}>{text}</AppText>
      </FieldLayout>
    </Touchable>
  );
}
