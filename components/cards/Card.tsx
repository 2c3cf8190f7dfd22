import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';

interface CardProps {
  /** `rows` has no padding, and draws a divider between its children. */
  variant?: 'padded' | 'rows';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ variant = 'padded', style, children }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.border }];
  if (variant === 'padded')
    return <View style={[cardStyle, styles.padded, style]}>{children}</View>;

  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[cardStyle, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={{ height: 1, backgroundColor: colors.border }} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.lg, gap: SPACING.md },
});
