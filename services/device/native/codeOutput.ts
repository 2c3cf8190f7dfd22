import { Platform } from 'react-native';
import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type * as BarcodeScanner from 'react-native-vision-camera-barcode-scanner';

import type { CodeScannerProps } from '../types';

type Formats = CodeScannerProps['formats'];

interface CodeOutputOptions {
  formats: Formats;
  /** A value is undefined for a code that was detected but not decoded. */
  onFrame: (values: (string | undefined)[]) => void;
  onFrameError: (error: Error) => void;
}

// The hooks recreate their output whenever the array identity changes. iOS reports UPC-A as EAN-13.
const IOS_FORMATS: Record<Formats, ScannedObjectType[]> = {
  qr: ['qr'],
  all: ['qr', 'ean-13', 'ean-8', 'code-128'],
};
const ANDROID_FORMATS: Record<Formats, BarcodeScanner.TargetBarcodeFormat[]> = {
  qr: ['qr-code'],
  all: ['qr-code', 'ean-13', 'ean-8', 'upc-a', 'code-128'],
};

function useIosCodeOutput({ formats, onFrame }: CodeOutputOptions): CameraOutput {
  return useObjectOutput({
    types: IOS_FORMATS[formats],
    onObjectsScanned: (objects) => onFrame(objects.filter(isScannedCode).map((code) => code.value)),
  });
}

function useAndroidCodeOutput({ formats, onFrame, onFrameError }: CodeOutputOptions): CameraOutput {
  // The package is not linked on iOS (see `expo.autolinking` in package.json), where importing it throws.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const Scanner = require('react-native-vision-camera-barcode-scanner') as typeof BarcodeScanner;
  return Scanner.useBarcodeScannerOutput({
    barcodeFormats: ANDROID_FORMATS[formats],
    onBarcodeScanned: (barcodes) => onFrame(barcodes.map((barcode) => barcode.rawValue)),
    onError: onFrameError,
  });
}

/** Decodes with AVFoundation on iOS and with ML Kit on Android. */
export const useCodeOutput = Platform.OS === 'ios' ? useIosCodeOutput : useAndroidCodeOutput;
