import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { TAB_ICONS, type TabName } from '@/constants/tabs';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';

interface TabBarProps {
  tabNames: TabName[];
  activeRouteName: string | undefined;
}

export function TabBar({ tabNames, activeRouteName }: TabBarProps): ReactNode {
  const colors = useColors();
  const { bottom: paddingBottom } = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {tabNames.map((tabName) => {
        const isActive = tabName === activeRouteName;
        const color = isActive ? 'primary' : 'textMuted';
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isActive}
            onPress={() => router.navigate(`/${tabName}`)}
            style={styles.tab}
          >
            <View style={styles.tabContent}>
              <View
                style={[
                  styles.indicator,
                  { backgroundColor: isActive ? colors.primaryContainer : colors.surface },
                ]}
              >
                <Icon name={TAB_ICONS[tabName]} color={color} />
              </View>
              <AppText variant="chip" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(`tabs.${tabName}`)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flex: 1, maxWidth: 160, borderRadius: RADIUS.card },
  tabContent: { alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
