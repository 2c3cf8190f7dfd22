import { useCallback, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { BUTTON_HEIGHT, RADIUS, SCREEN_MARGIN, SPACING } from '@/constants/layout';
import { ToastContext, type ShowToast, type ToastAction } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;

interface Toast {
  /** Restarts the timer when one toast replaces another. */
  key: number;
  message: string;
  action?: ToastAction;
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast>();
  const showToast = useCallback<ShowToast>(
    (message, action) => setToast({ key: Date.now(), message, action }),
    [],
  );
  useAnnouncement(toast?.message);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          action={toast.action}
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setToast(undefined)}
          style={styles.toast}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar or the screen's primary button.
  toast: {
    marginBottom: BUTTON_HEIGHT + SPACING.xl,
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: RADIUS.card,
  },
});
