import {type NetworkInterfaceInfo} from 'node:os';

/** Where a phone on the same Wi-Fi finds this computer; loopback if offline. */
export function localNetworkHost(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string {
  const reachable = Object.values(interfaces)
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  return reachable?.address ?? '127.0.0.1';
}
