import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { IconName } from '@/types/icons';

export interface StateMessage {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred icon and message. `children` are the actions below it. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: StateMessage & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} variant="hero" />
      <View style={styles.text}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
  },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
});
