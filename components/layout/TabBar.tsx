import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { TAB_ICONS, type TabName } from '@/constants/tabs';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';

const MAX_BADGE_COUNT = 99;

interface TabBarProps {
  tabNames: TabName[];
  activeRouteName: string | undefined;
  /** Shown as a badge on the Deliveries tab. */
  pendingDeliveryCount: number;
  onSelect: (tabName: TabName) => void;
}

function CountBadge({ count }: { count: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      <AppText variant="chip" color="onPrimary" allowFontScaling={false}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

export function TabBar({
  tabNames,
  activeRouteName,
  pendingDeliveryCount,
  onSelect,
}: TabBarProps): ReactNode {
  const colors = useColors();
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const badgeLabel = t('deliveries.board.tabLabel', { deliveryCount: pendingDeliveryCount });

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
        const hasBadge = tabName === 'deliveries' && pendingDeliveryCount > 0;
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-label={hasBadge ? badgeLabel : undefined}
            aria-selected={isActive}
            onPress={() => onSelect(tabName)}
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
                {hasBadge && <CountBadge count={pendingDeliveryCount} />}
              </View>
              <AppText
                {...FIXED_TEXT_PROPS}
                variant="chip"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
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
  tabContent: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 0,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
