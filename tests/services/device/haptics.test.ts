import { notificationAsync, selectionAsync } from 'expo-haptics';

import { playHaptic } from '@/services/device/native/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

test.each(['success', 'error'])('plays %s as a notification', (effect) => {
  playHaptic(effect);

  expect(notificationAsync).toHaveBeenCalledWith(effect);
});

test('plays selection as a selection change', () => {
  playHaptic('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
