import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface FieldLayoutProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The label above a field's value, and its error below. */
export function FieldLayout({
  label,
  error,
  isFocused,
  trailing,
  children,
}: FieldLayoutProps): ReactNode {
  useAnnouncement(error);
  const labelColor = isFocused ? 'primary' : 'textMuted';
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={styles.value}>
          <AppText aria-hidden variant="caption" color={error ? 'danger' : labelColor}>
            {label}
          </AppText>
          {children}
        </View>
        {trailing}
      </View>
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 9 },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
