import { usePreventRemoveContext } from 'expo-router/react-navigation';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import { useLocaleKey } from '@/hooks/useLocale';

/** These screens offer the language setting, so they subscribe to it and keep their state. */
const SUBSCRIBED_ROUTE_NAMES = ['(public)/sign-in', 'settings/index'];

/** A route group is a nested navigator, which would lose its history if it were remounted. */
const ROUTE_GROUP_PATTERN = /^\(\w+\)$/;

interface LocaleBoundaryProps {
  route: { key: string; name: string };
  children: ReactElement;
}

function LocaleBoundary({ route, children }: LocaleBoundaryProps): ReactNode {
  const localeKey = useLocaleKey();
  const hasUnsavedChanges = usePreventRemoveContext().preventedRoutes[route.key]?.preventRemove;
  const [previousLocaleKey, setPreviousLocaleKey] = useState(localeKey);
  const [remountCount, setRemountCount] = useState(0);

  if (localeKey !== previousLocaleKey) {
    setPreviousLocaleKey(localeKey);
    // A form with unsaved changes keeps them, and takes the new locale at its next render.
    if (!hasUnsavedChanges) setRemountCount(remountCount + 1);
  }
  return <Fragment key={remountCount}>{children}</Fragment>;
}

/**
 * The `screenLayout` of each navigator. `t` and the formatters are plain functions, so a mounted
 * screen is remounted when the language or a regional format changes.
 */
export function renderLocaleBoundary({ route, children }: LocaleBoundaryProps): ReactElement {
  if (ROUTE_GROUP_PATTERN.test(route.name) || SUBSCRIBED_ROUTE_NAMES.includes(route.name))
    return children;
  return <LocaleBoundary route={route}>{children}</LocaleBoundary>;
}
