import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import type { CodeScannerProps } from '../types';

import { useCodeOutput } from './codeOutput';

/** The decoder can fail on a single frame. This many failures in a row mean that it is broken. */
const MAX_FAILED_FRAME_COUNT = 30;

/** Android rejects a torch change with this when a newer one replaces it or the camera stops. */
const CANCELLED_OPERATION_NAME = 'OperationCanceledException';

export function CodeScanner({
  formats,
  isActive,
  isTorchOn,
  onCodesScanned,
  onError,
}: CodeScannerProps): ReactNode {
  const backDevice = useCameraDevice('back');
  const frontDevice = useCameraDevice('front');
  const device = backDevice ?? frontDevice;
  const [isRunning, setIsRunning] = useState(false);
  const failedFrameCountRef = useRef(0);

  const output = useCodeOutput({
    formats,
    onFrame: (values) => {
      failedFrameCountRef.current = 0;
      const decodedValues = values.filter((value) => value !== undefined);
      // The camera stops asynchronously, so frames still arrive after `isActive` turns false.
      if (isActive && decodedValues.length > 0) onCodesScanned(decodedValues);
    },
    onFrameError: (error) => {
      failedFrameCountRef.current += 1;
      if (failedFrameCountRef.current === MAX_FAILED_FRAME_COUNT) onError(error);
    },
  });

  function handleCameraError(error: Error): void {
    if (!error.message.includes(CANCELLED_OPERATION_NAME)) onError(error);
  }

  // Setting any torch mode fails on a camera that has no torch or is not running.
  const canSetTorch = device?.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Given a position, the library reports a missing camera through `onError`.
      device={device ?? 'back'}
      outputs={[output]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={handleCameraError}
    />
  );
}
