import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderLocaleBoundary } from '@/components/layout/LocaleBoundary';
import { TabBar } from '@/components/layout/TabBar';
import { TAB_ICONS, TABS_BY_ROLE, type TabName } from '@/constants/tabs';
import { useLocaleKey } from '@/hooks/useLocale';
import { useRole } from '@/hooks/useProfile';
import { useGetPendingDeliveryCountQuery } from '@/store/api/generatedApi';

/** A tab keeps the filters in its params. Deliveries resets them, to list what its badge counts. */
function openTab(tabName: TabName, routes: { name: string; params?: object }[]): void {
  const params = routes.find(({ name }) => name === tabName)?.params;
  router.navigate({
    pathname: `/${tabName}`,
    params: tabName === 'deliveries' ? {} : { ...params },
  });
}

export default function TabsLayout(): ReactNode {
  useLocaleKey();
  const insets = useSafeAreaInsets();
  const ownTabNames = TABS_BY_ROLE[useRole()];
  const hasTabBar = ownTabNames.length > 1;
  const { data: pendingCount } = useGetPendingDeliveryCountQuery(undefined, {
    skip: !ownTabNames.includes('deliveries'),
  });
  // The navigator starts on its first screen, so the role's own tabs are declared first.
  const screenNames = new Set([...ownTabNames, ...(Object.keys(TAB_ICONS) as TabName[])]);
  screenNames.delete('station');

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) =>
        hasTabBar && (
          <TabBar
            tabNames={ownTabNames}
            activeRouteName={state.routes[state.index]?.name}
            pendingDeliveryCount={pendingCount?.deliveryCount ?? 0}
            onSelect={(tabName) => openTab(tabName, state.routes)}
          />
        )
      }
      screenLayout={(screen) => (
        <SafeAreaInsetsContext value={hasTabBar ? { ...insets, bottom: 0 } : insets}>
          {renderLocaleBoundary(screen)}
        </SafeAreaInsetsContext>
      )}
    >
      {Array.from(screenNames, (name) => (
        <Tabs.Protected key={name} guard={ownTabNames.includes(name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
