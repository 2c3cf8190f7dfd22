import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { t } from '@/utils/locale';

import { Banner } from './Banner';

interface ConfirmDialogProps {
  title: string;
  message: string;
  warningMessage?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  failureMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  warningMessage,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  isDestructive,
  isLoading,
  failureMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const colors = useColors();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <View role="alertdialog" aria-label={title} style={styles.body}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText role="heading" variant="heading" align="center">
              {title}
            </AppText>
            <AppText color="textMuted" align="center" style={styles.message}>
              {message}
            </AppText>
            <Banner tone="warning" message={warningMessage} />
            <Banner tone="danger" message={failureMessage} />
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
  },
  // Only the text scrolls, so the buttons stay in view with large text.
  body: { flexShrink: 1, padding: SPACING.xl, gap: SPACING.sm },
  content: { gap: SPACING.sm },
  message: { marginBottom: SPACING.md },
});
