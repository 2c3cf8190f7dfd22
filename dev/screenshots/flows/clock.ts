import {
  advanceClock,
  fillField,
  pressButton,
  scanSampleCode,
  setOffline,
  waitForText,
} from '../steps.ts';

const CLOCK_CODE = /^Clock code: Riverside/;

export const CLOCK_FLOWS = [
  {
    login: 'linh@example.com',
    scenes: { 'employee-home-clocked-in': [], 'employee-home-offline': [setOffline()] },
  },
  {
    login: 'grace@example.com',
    scenes: {
      'employee-home': [],
      scan: [pressButton('Scan to clock in')],
      'scan-refused': [scanSampleCode('Expired clock code'), waitForText('Scan again')],
      'scan-clocked-in': [
        pressButton('Scan again'),
        scanSampleCode(CLOCK_CODE),
        waitForText('Done'),
      ],
      'scan-clocked-out': [
        pressButton('Done'),
        advanceClock(5),
        pressButton('Scan to clock out'),
        scanSampleCode(CLOCK_CODE),
        waitForText('Done'),
      ],
    },
  },
  ...['undetermined', 'denied'].map((permission) => ({
    login: 'employee',
    storage: { 'preview.cameraPermission': permission },
    scenes: {
      [`scan-camera-${permission}`]: [pressButton('Scan to clock in')],
      [`draft-camera-${permission}`]: [pressButton('Back'), pressButton(/^New Delivery/)],
    },
  })),
  { login: 'owner', path: '/my-clock', scenes: { 'my-clock': [] } },
  {
    login: 'manager',
    path: '/station',
    scenes: { station: [], 'station-offline': [setOffline(), waitForText(/codes paused/)] },
  },
  {
    login: 'manager',
    path: '/station',
    viewport: { width: 820, height: 1180 },
    scenes: { 'station-tablet': [] },
  },
  {
    login: 'manager',
    path: '/kiosk-mode',
    scenes: {
      'kiosk-mode': [],
      'kiosk-revoke': [pressButton(/^Revoke/)],
      'kiosk-setup-invalid': [
        pressButton('Cancel'),
        pressButton('Use this device as a kiosk'),
        pressButton('Start kiosk'),
      ],
      kiosk: [
        fillField('Kiosk name', 'Front counter'),
        pressButton('Start kiosk'),
        waitForText(/^New code/),
      ],
      'kiosk-exit': [pressButton('Leave kiosk mode')],
    },
  },
];
