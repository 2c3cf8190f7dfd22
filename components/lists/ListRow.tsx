import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsNarrow, useLayoutSize } from '@/hooks/useLayoutSize';

/** In a narrow layout, a `value` alone stays beside a short title down to this width. */
const MIN_INLINE_VALUE_WIDTH = 290;
const MAX_INLINE_TITLE_LENGTH = 24;
const MAX_INLINE_VALUE_LENGTH = 10;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A figure at the end of the row, above `trailing`. */
  value?: string;
  valueColor?: ColorName;
  /** A status. With `value`, it moves below the text where the row is too narrow. */
  trailing?: ReactNode;
  /** An icon or button that always stays at the end of the row. */
  accessory?: ReactNode;
  /** Adds a chevron, unless the row has a `value`, `trailing` or `accessory`. */
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  value,
  valueColor,
  trailing,
  onPress,
  accessory = onPress && !value && !trailing && <Icon name="chevron-right" color="textMuted" />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const { width } = useLayoutSize();
  const isShort =
    !trailing &&
    title.length <= MAX_INLINE_TITLE_LENGTH &&
    (value ?? '').length <= MAX_INLINE_VALUE_LENGTH;
  const isStacked = useIsNarrow() && !(isShort && width >= MIN_INLINE_VALUE_WIDTH);

  const summary =
    value || trailing ? (
      <View style={isStacked ? styles.stackedSummary : styles.summary}>
        {value ? (
          <AppText variant="bodyMedium" color={valueColor} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
    ) : null;

  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={6}>
            {subtitle}
          </AppText>
        ) : null}
        {isStacked && summary}
      </View>
      {!isStacked && summary}
      {accessory}
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!accessory} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  summary: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
  stackedSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
