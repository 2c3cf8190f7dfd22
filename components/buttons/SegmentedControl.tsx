import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';

import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.surface }]}
        >
          <AppText
            {...FIXED_TEXT_PROPS}
            variant="label"
            color={option === value ? 'text' : 'textMuted'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            minimumFontScale={0.7}
          >
            {getOptionLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.full },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
