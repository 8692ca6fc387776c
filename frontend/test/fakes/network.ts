import {phone} from '@/test/fakes/phone';

function networkState() {
  return {isConnected: phone.isOnline, isInternetReachable: phone.isOnline};
}

export async function getNetworkStateAsync() {
  return networkState();
}

export function useNetworkState() {
  return networkState();
}
