import { VisionCamera } from 'react-native-vision-camera';

import {
  getCameraPermission,
  requestCameraPermission,
} from '@/services/device/native/cameraPermission';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function mockRequestOutcome(status) {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission = async () => {
    VisionCamera.cameraPermissionStatus = await Promise.resolve(status);
    return status === 'authorized';
  };
}

describe('getCameraPermission', () => {
  test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps %s to %s', (status, expectedPermission) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(getCameraPermission()).toBe(expectedPermission);
  });
});

describe('requestCameraPermission', () => {
  test('returns granted when the user allows the camera', async () => {
    mockRequestOutcome('authorized');

    expect(await requestCameraPermission()).toBe('granted');
  });

  test('returns denied after a final refusal', async () => {
    mockRequestOutcome('denied');

    expect(await requestCameraPermission()).toBe('denied');
  });

  test('returns undetermined after a refusal that allows another request', async () => {
    mockRequestOutcome('not-determined');

    expect(await requestCameraPermission()).toBe('undetermined');
  });
});
