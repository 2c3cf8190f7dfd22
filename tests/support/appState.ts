import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the listeners that React Native's mock of AppState has recorded. */
export function setAppState(appState) {
  return act(async () => {
    for (const [eventType, listener] of AppState.addEventListener.mock.calls) {
      if (eventType === 'change') listener(appState);
    }
  });
}
