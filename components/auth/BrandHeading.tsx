import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import logoImage from '@/assets/images/logo.png';
import { AppText } from '@/components/text/AppText';
import { CARD_SHADOW } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';

export function BrandHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <View style={styles.logoShadow}>
        <Image aria-hidden source={logoImage} style={styles.logo} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 0.4,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  logoShadow: {
    alignSelf: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.sheet,
    boxShadow: CARD_SHADOW,
  },
  logo: { width: 104, height: 104 },
});
