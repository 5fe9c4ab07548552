import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo tests the connection by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(online, 'wifi' or 'cellular')` now, and each time the network changes. */
export function onConnectivityChange(listener) {
  let last;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also reports details, such as a change in signal strength.
    const network = `${type} ${isConnected}`;
    if (network !== last) listener(isConnected !== false, type === 'wifi' ? 'wifi' : 'cellular');
    last = network;
  });
}
