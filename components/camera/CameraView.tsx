import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorSchemeContext';
import { useDevice } from '@/context/DeviceContext';
import { useIsForeground } from '@/hooks/useDeviceState';
import type { CodeScannerProps } from '@/services/device/types';

/** Fills its parent with the camera image. The camera is off while the screen is not visible. */
export function CameraView({ isActive, ...scannerProps }: CodeScannerProps): ReactNode {
  const colors = useColors();
  const { CodeScanner } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.cameraBackground }]}>
      {/* On Android, a second scanner permanently disconnects one that stays mounted. */}
      {isFocused && <CodeScanner {...scannerProps} isActive={isActive && isForeground} />}
    </View>
  );
}
