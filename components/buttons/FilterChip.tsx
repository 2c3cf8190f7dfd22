import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import type { IconName } from '@/types/icons';

import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** Adds a chevron, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
}

export function FilterChip({
  label,
  onPress,
  icon,
  isSelected,
  hasMenu,
}: FilterChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'background' : 'text';
  const chipColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={[styles.chip, chipColors]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <AppText
          {...FIXED_TEXT_PROPS}
          variant="label"
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size={18} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, maxWidth: 260, borderRadius: RADIUS.full, borderWidth: 1 },
  content: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
});
