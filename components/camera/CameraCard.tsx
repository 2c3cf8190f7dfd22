import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Card } from '@/components/cards/Card';
import { IconTile } from '@/components/icons/IconTile';
import { AppText } from '@/components/text/AppText';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { FIXED_TEXT_PROPS } from '@/constants/typography';
import { useColors } from '@/context/ColorSchemeContext';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { CodeScannerProps } from '@/services/device/types';
import { t } from '@/utils/locale';

import { CameraView } from './CameraView';
import { TorchButton } from './TorchButton';
import { Viewfinder } from './Viewfinder';

/** Fractions of the window's size, so that a small phone keeps room for the list. */
const VIEWFINDER_HEIGHT_RATIO = 0.125;
const VIEWFINDER_WIDTH_RATIO = 0.52;
/** Keeps the viewfinder's corners apart. */
const MIN_VIEWFINDER_HEIGHT = 90;

interface CameraCardProps extends Pick<CodeScannerProps, 'formats' | 'onCodesScanned'> {
  hint: string;
}

/** An inline camera above a list. Without access, it shows the cause and the action that resolves it. */
export function CameraCard({ hint, ...scannerProps }: CameraCardProps): ReactNode {
  const colors = useColors();
  const windowSize = useWindowDimensions();
  const { status, resolveAccess, reportFailure } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (status !== 'granted') {
    return (
      <Card style={styles.prompt}>
        {status === 'undetermined' ? (
          <IconTile icon="camera-outline" />
        ) : (
          <IconTile icon="camera-off-outline" tone="warning" />
        )}
        <View style={styles.promptBody}>
          <View>
            <AppText {...FIXED_TEXT_PROPS} variant="bodyMedium">
              {t(`scanner.${status}.title`)}
            </AppText>
            <AppText {...FIXED_TEXT_PROPS} variant="caption" color="textMuted">
              {t(`scanner.${status}.message`)}
            </AppText>
          </View>
          <View style={styles.promptAction}>
            <LinkButton label={t(`scanner.${status}.action`)} onPress={resolveAccess} />
          </View>
        </View>
      </Card>
    );
  }

  const height = Math.max(MIN_VIEWFINDER_HEIGHT, windowSize.height * VIEWFINDER_HEIGHT_RATIO);
  const width = scannerProps.formats === 'qr' ? height : windowSize.width * VIEWFINDER_WIDTH_RATIO;
  return (
    <View style={styles.camera}>
      <CameraView {...scannerProps} isActive isTorchOn={isTorchOn} onError={reportFailure} />
      <View style={styles.overlay}>
        <Viewfinder width={Math.round(width)} height={Math.round(height)} />
        <View style={[styles.hint, { backgroundColor: colors.cameraControl }]}>
          <AppText {...FIXED_TEXT_PROPS} variant="caption" color="onGradient" align="center">
            {hint}
          </AppText>
        </View>
      </View>
      <View style={styles.torch}>
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row' },
  promptBody: { flex: 1, gap: SPACING.sm },
  promptAction: { alignSelf: 'flex-start' },
  camera: { borderRadius: RADIUS.gradientCard, overflow: 'hidden' },
  // Taps pass through to the camera, which focuses on them.
  overlay: {
    pointerEvents: 'none',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    paddingHorizontal: MIN_TOUCH_SIZE + SPACING.md,
  },
  hint: { paddingHorizontal: SPACING.md, paddingVertical: 2, borderRadius: RADIUS.tile },
  torch: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
