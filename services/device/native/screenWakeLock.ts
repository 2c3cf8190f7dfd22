import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

let pendingChanges = Promise.resolve();

/** Runs changes in order, so that a quick release and acquire never saves full brightness as the old value. */
function enqueueChange(applyChange: () => Promise<void>): void {
  pendingChanges = pendingChanges.then(applyChange).catch(console.warn);
}

export function acquireScreenWakeLock(): () => void {
  let previousBrightness = 1;
  enqueueChange(async () => {
    await activateKeepAwakeAsync();
    previousBrightness = await getBrightnessAsync();
    await setBrightnessAsync(1);
  });

  return () =>
    enqueueChange(async () => {
      await deactivateKeepAwake();
      // Android overrides the brightness for this window only; iOS changes the system setting.
      if (Platform.OS === 'android') await restoreSystemBrightnessAsync();
      else await setBrightnessAsync(previousBrightness);
    });
}
