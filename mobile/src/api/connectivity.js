import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo tests the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener` with whether the phone has a network, now and at each change. */
export function onConnectivityChange(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
