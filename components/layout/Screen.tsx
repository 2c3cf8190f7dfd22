import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

/** Space kept free below a focused field, for its error and the button that follows it. */
const FOCUSED_FIELD_CLEARANCE = 110;

interface ScreenProps {
  /** Fixed at the top: a ScreenHeader, and any filters or search field. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard: the primary action. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves. */
  isScrollable?: boolean;
  onRefresh?: () => unknown;
  children: ReactNode;
}

/** Owns the safe areas, keyboard avoidance, scrolling and margins of a screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { background: backgroundColor } = useColors();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom },
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={Math.max(footerHeight + SPACING.xxl, FOCUSED_FIELD_CLEARANCE)}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...CONTENT_COLUMN, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.sm },
});
