import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { use, useEffect, useState, type ReactNode } from 'react';

import { SheetContext } from '@/context/SheetContext';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
}

function ScreenDiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}

/** Makes the enclosing sheet, or else the screen, ask before it closes with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactNode {
  const sheet = use(SheetContext);
  useEffect(() => {
    sheet?.setHasUnsavedChanges(hasUnsavedChanges);
  }, [sheet, hasUnsavedChanges]);

  return sheet ? null : <ScreenDiscardGuard hasUnsavedChanges={hasUnsavedChanges} />;
}
