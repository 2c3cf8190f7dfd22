import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import type { SetupProgress } from '@/types/api';
import { t } from '@/utils/locale';

import { GradientCard } from '../cards/GradientCard';
import { StatusChip } from '../feedback/StatusChip';
import { IconTile } from '../icons/IconTile';
import { ListRow } from '../lists/ListRow';
import { Section } from '../lists/Section';
import { AppText } from '../text/AppText';

const STEPS = [
  { name: 'hasStore', href: '/stores/new', icon: 'storefront-outline' },
  { name: 'hasTeamMember', href: '/team/invite', icon: 'account-plus-outline' },
  { name: 'hasShift', href: '/station', icon: 'qrcode' },
  { name: 'hasFinanceEntry', href: '/finance/daily-sales', icon: 'cash-register' },
] as const;

export function SetupChecklist({ progress }: { progress: SetupProgress }): ReactNode {
  const colors = useColors();
  const doneCount = STEPS.filter(({ name }) => progress[name]).length;

  return (
    <>
      <GradientCard gradient="brand">
        <AppText role="heading" variant="headline" color="onGradient">
          {t('home.setup.title')}
        </AppText>
        <AppText color="onGradient">{t('home.setup.message')}</AppText>
        <View style={styles.track}>
          {STEPS.map(({ name }, stepIndex) => (
            <View
              key={name}
              style={[
                styles.segment,
                {
                  backgroundColor:
                    stepIndex < doneCount ? colors.onGradient : colors.onGradientFaint,
                },
              ]}
            />
          ))}
        </View>
      </GradientCard>
      <Section
        title={t('home.setup.heading')}
        detail={t('home.setup.progress', { doneCount, stepCount: STEPS.length })}
      >
        {STEPS.map(({ name, href, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={progress[name] ? 'success' : 'primary'} />}
            title={t(`home.setup.${name}.title`)}
            subtitle={progress[name] ? undefined : t(`home.setup.${name}.hint`)}
            trailing={
              progress[name] && <StatusChip tone="success" icon="check" label={t('common.done')} />
            }
            onPress={() => router.navigate(href)}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  segment: { flex: 1, height: SPACING.sm, borderRadius: RADIUS.full },
});
