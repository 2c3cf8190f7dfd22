import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Icon } from '@/components/icons/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';

import { BaseTextInput } from './BaseTextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <Icon name="magnify" color="textMuted" />
      <BaseTextInput
        {...FIXED_TEXT_PROPS}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
