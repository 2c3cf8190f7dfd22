import NetInfo from '@react-native-community/netinfo';

export function observeConnectivity(listener: (isOnline: boolean) => void): () => void {
  // The default reachability check polls a Google host, and the app contacts only its own API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
