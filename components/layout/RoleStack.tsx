import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useRole } from '@/hooks/useProfile';
import type { Role } from '@/types/api';

import { renderLocaleBoundary } from './LocaleBoundary';

/** The layout of a route group that only `roles` may open. */
export function RoleStack({ roles }: { roles: Role[] }): ReactNode {
  return roles.includes(useRole()) ? (
    <Stack screenLayout={renderLocaleBoundary} screenOptions={{ headerShown: false }} />
  ) : (
    <Redirect href="/" />
  );
}
