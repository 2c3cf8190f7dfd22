import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

/** An explanation below a FieldGroup. */
export function FieldHint({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textMuted" style={styles.hint}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
