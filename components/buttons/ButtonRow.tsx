import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** Places buttons side by side, and stacks them where their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
