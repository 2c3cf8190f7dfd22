import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscardDialog } from '@/components/feedback/DiscardDialog';
import { AppText } from '@/components/text/AppText';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { SheetContext } from '@/context/SheetContext';
import { useBackButton } from '@/hooks/useBackButton';

import { SheetBackdrop, SheetBackground } from './SheetLayers';

interface SheetProps {
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

function SheetBody({ title, onClose, children }: SheetProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm) + SPACING.sm;
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.body, { paddingBottom }]}
      >
        {title && (
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
        )}
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

/**
 * A bottom sheet that is open while it is mounted. `children` render in a portal, one render
 * behind their parent, so the state of a text field must live in a component inside the sheet.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const controls = useMemo(() => ({ setHasUnsavedChanges }), []);

  const requestClose = useCallback(() => {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else modalRef.current?.dismiss();
  }, [hasUnsavedChanges]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  useBackButton(requestClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        topInset={insets.top + SPACING.lg}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.textMuted }]}
        // The library also calls this after the closing animation of an unmounted sheet.
        onDismiss={() => modalRef.current && onClose()}
      >
        <SheetContext value={controls}>
          <SheetBody title={title} onClose={requestClose}>
            {children}
          </SheetBody>
        </SheetContext>
      </BottomSheetModal>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: { width: 44, height: 5, borderRadius: RADIUS.full, opacity: 0.3 },
  body: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.xs },
});
