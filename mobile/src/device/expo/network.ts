import * as ExpoNetwork from "expo-network";
import type { Network, NetworkState } from "../network";

const { NONE, WIFI, ETHERNET } = ExpoNetwork.NetworkStateType;

/**
 * Goes by the kind of link alone. Android calls an unfamiliar link not connected,
 * and a site's Wi-Fi or VPN unreachable, though the server may be on it. An
 * unknown link counts as cellular, since it may cost money.
 */
function stateOf({ type }: ExpoNetwork.NetworkState): NetworkState {
  if (type === NONE) return "offline";
  return type === WIFI || type === ETHERNET ? "wifi" : "cellular";
}

export const expoNetwork: Network = {
  state: async () => stateOf(await ExpoNetwork.getNetworkStateAsync()),
  onChange(listener) {
    let last: ExpoNetwork.NetworkState = {};
    const subscription = ExpoNetwork.addNetworkStateListener((next) => {
      // Android also reports each change in signal strength.
      const changed =
        next.type !== last.type ||
        next.isInternetReachable !== last.isInternetReachable;
      last = next;
      if (changed) listener(stateOf(next));
    });
    return () => subscription.remove();
  },
};
