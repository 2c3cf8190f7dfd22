import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export function observeConnectivity(listener: (isOnline: boolean) => void): () => void {
  // The default reachability check polls a Google host, and the app contacts only its own API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown.
  const removeListener = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // iOS sends no event for a change that happens while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });

  return () => {
    removeListener();
    appStateSubscription.remove();
  };
}
