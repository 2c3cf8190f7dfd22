import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Camera, useCameraDevice, useObjectOutput } from 'react-native-vision-camera';

import { CodeScanner } from '@/services/device/native/CodeScanner';

const mockUseBarcodeScannerOutput = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  isScannedCode: (object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => {
  const { OS } = jest.requireActual('react-native').Platform;
  if (OS === 'ios') throw new Error('The barcode scanner package is not linked on iOS');
  return { useBarcodeScannerOutput: mockUseBarcodeScannerOutput };
});

const BACK_DEVICE = { id: 'back', hasTorch: true };
const FRONT_DEVICE = { id: 'front', hasTorch: false };

const onCodesScanned = jest.fn();
const onError = jest.fn();

function renderScanner(props = {}, devices = { back: BACK_DEVICE, front: FRONT_DEVICE }) {
  useCameraDevice.mockImplementation((position) => devices[position]);
  render(
    <CodeScanner
      formats="qr"
      isActive
      onCodesScanned={onCodesScanned}
      onError={onError}
      {...props}
    />,
  );
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function getOutputOptions() {
  const outputHook = Platform.select({
    ios: useObjectOutput,
    android: mockUseBarcodeScannerOutput,
  });
  return outputHook.mock.lastCall[0];
}

function emitFrame(values) {
  const { onObjectsScanned, onBarcodeScanned } = getOutputOptions();
  if (Platform.OS === 'ios') onObjectsScanned(values.map((value) => ({ value })));
  else onBarcodeScanned(values.map((rawValue) => ({ rawValue })));
}

describe('decoding', () => {
  test("requests the product formats by the platform's names", () => {
    renderScanner({ formats: 'all' });

    expect(getOutputOptions()).toMatchObject(
      Platform.select({
        ios: { types: ['qr', 'ean-13', 'ean-8', 'code-128'] },
        android: { barcodeFormats: ['qr-code', 'ean-13', 'ean-8', 'upc-a', 'code-128'] },
      }),
    );
  });

  test('reports a code for each frame that contains it', () => {
    renderScanner();

    emitFrame(['96385074']);
    emitFrame(['96385074']);

    expect(onCodesScanned.mock.calls).toEqual([[['96385074']], [['96385074']]]);
  });

  test('ignores a code that was detected but not decoded', () => {
    renderScanner();

    emitFrame([undefined]);

    expect(onCodesScanned).not.toHaveBeenCalled();
  });

  test('ignores a frame that arrives while inactive', () => {
    renderScanner({ isActive: false });

    emitFrame(['96385074']);

    expect(onCodesScanned).not.toHaveBeenCalled();
  });
});

describe('camera selection', () => {
  test('prefers the back camera', () => {
    renderScanner();

    expect(getCameraProps().device).toBe(BACK_DEVICE);
  });

  test('uses the front camera when there is no back camera', () => {
    renderScanner({}, { front: FRONT_DEVICE });

    expect(getCameraProps().device).toBe(FRONT_DEVICE);
  });

  test('passes a position when there is no camera, so that the library reports the error', () => {
    renderScanner({}, {});

    expect(getCameraProps().device).toBe('back');
  });
});

describe('torch', () => {
  test('is not set before the camera has started', () => {
    renderScanner({ isTorchOn: true });

    expect(getCameraProps().torchMode).toBeUndefined();
  });

  test('is set once the camera has started', () => {
    renderScanner({ isTorchOn: true });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBe('on');
  });

  test('is not set on a camera that has none', () => {
    renderScanner({ isTorchOn: true }, { front: FRONT_DEVICE });

    act(() => getCameraProps().onStarted());

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});

describe('camera errors', () => {
  test('reports a session error', () => {
    const error = new Error('The camera is disabled');
    renderScanner();

    getCameraProps().onError(error);

    expect(onError).toHaveBeenCalledWith(error);
  });

  test('ignores a cancelled torch change', () => {
    renderScanner();

    getCameraProps().onError(
      new Error(
        'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.',
      ),
    );

    expect(onError).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('decoder errors', () => {
    function emitFrameErrors(frameCount) {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1)
        getOutputOptions().onError(new Error('Image is already closed'));
    }

    test('reports 30 consecutive failed frames', () => {
      renderScanner();

      emitFrameErrors(30);

      expect(onError).toHaveBeenCalledTimes(1);
    });

    test('restarts the count after a successful frame', () => {
      renderScanner();

      emitFrameErrors(29);
      emitFrame([]);
      emitFrameErrors(29);

      expect(onError).not.toHaveBeenCalled();
    });
  });
}
