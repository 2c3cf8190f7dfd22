import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientCard } from '@/components/cards/GradientCard';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { t } from '@/utils/locale';

const FEATURES = [
  { name: 'codes', icon: 'qrcode' },
  { name: 'privacy', icon: 'lock-outline' },
  { name: 'revocation', icon: 'power' },
] as const;

export function KioskIntroCard(): ReactNode {
  return (
    <GradientCard gradient="brand">
      <AppText variant="headline" color="onGradient">
        {t('kiosks.setupTitle')}
      </AppText>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} style={styles.feature}>
          <Icon name={icon} color="onGradient" />
          <AppText variant="note" color="onGradient" style={styles.text}>
            {t(`kiosks.features.${name}`)}
          </AppText>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
