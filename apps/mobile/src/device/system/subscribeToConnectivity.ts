import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Unsubscribe } from '../Unsubscribe.ts';

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  let needsInitialState = true;
  const reportState = ({ isConnected }: NetworkState): void => {
    needsInitialState = false;
    // An unknown state counts as online: a request is the better test.
    listener(isConnected !== false);
  };
  const subscription = addNetworkStateListener(reportState);
  void getNetworkStateAsync().then((state) => {
    if (needsInitialState) reportState(state);
  });
  return () => {
    needsInitialState = false;
    subscription.remove();
  };
}
