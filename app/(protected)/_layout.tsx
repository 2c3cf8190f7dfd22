import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { ErrorState } from '@/components/feedback/ErrorState';
import { ListSkeleton, Skeleton } from '@/components/feedback/Skeleton';
import { renderLocaleBoundary } from '@/components/layout/LocaleBoundary';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDraftSync } from '@/hooks/drafts/useDraftSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useLanguageSync } from '@/hooks/useLocale';
import { useGetProfileQuery, useListProductsQuery } from '@/store/api/generatedApi';
import { useListAllStoresQuery } from '@/store/api/storesApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/thunks/authThunks';
import { t } from '@/utils/locale';

const RECENT_PRODUCT_COUNT = 200;

/** Keeps the offline data in sync, and renders `children` once the profile and stores are known. */
function ProfileGate({ children }: PropsWithChildren): ReactNode {
  const dispatch = useAppDispatch();
  const isCached = useAppSelector(
    ({ offlineCache }) => offlineCache.profile !== null && offlineCache.stores !== null,
  );
  const queries = [useGetProfileQuery(), useListAllStoresQuery()];
  useListProductsQuery({ limit: RECENT_PRODUCT_COUNT });
  useLiveUpdates();
  useDraftSync();
  useLanguageSync();

  if (isCached) return children;

  const failedQuery = queries.find(({ error }) => error);
  if (failedQuery) {
    return (
      <Screen
        footer={
          <Button
            label={t('settings.signOut')}
            variant="text"
            onPress={() => dispatch(signOut())}
          />
        }
      >
        <ErrorState
          query={{ ...failedQuery, refetch: () => queries.map((query) => query.refetch()) }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<ScreenHeader variant="tab" title={t('common.appName')} />}>
      <Skeleton height={180} />
      <ListSkeleton rowCount={3} />
    </Screen>
  );
}

export default function ProtectedLayout(): ReactNode {
  const authSessionId = useAppSelector((state) => state.auth.identity?.authSessionId);
  if (!authSessionId) return null;

  // The key discards the previous auth session's screen state and socket.
  return (
    <ProfileGate key={authSessionId}>
      <Stack screenLayout={renderLocaleBoundary} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="scan" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </ProfileGate>
  );
}
