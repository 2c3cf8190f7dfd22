import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A figure at the end of the row, above `trailing`. */
  value?: string;
  valueColor?: ColorName;
  trailing?: ReactNode;
  /** Adds a chevron, unless the row has a `value` or `trailing`. */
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
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.end}>
        {value ? (
          <AppText variant="bodyMedium" color={valueColor} align="right">
            {value}
          </AppText>
        ) : null}
        {trailing}
        {onPress && !value && !trailing && <Icon name="chevron-right" color="textMuted" />}
      </View>
    </View>
  );

  return onPress ? (
    <Touchable onPress={onPress} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps}>{content}</View>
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
  end: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
});
