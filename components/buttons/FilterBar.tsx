import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/layout';

/** A screen's filter chips. They scroll sideways, so that they never take the list's space. */
export function FilterBar({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the edges of the screen, and their touch areas are not clipped.
  viewport: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
