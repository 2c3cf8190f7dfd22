import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { CodeScannerProps } from '../types';
import { useCodeOutput } from './codeOutput';

export function CodeScanner({
  formats,
  isActive,
  isTorchOn,
  onCodesScanned,
  onError,
}: CodeScannerProps): ReactNode {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const output = useCodeOutput({
    formats,
    onError,
    onFrame: (values) => {
      const decodedValues = values.filter((value) => value !== undefined);
      if (decodedValues.length > 0) onCodesScanned(decodedValues);
    },
  });
  if (!device) return null;

  // Setting any torch mode fails on a camera that has no torch or is not running.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
