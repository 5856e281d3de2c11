import { useEffect, useState } from "react";
import { useSession } from "../account/session-context";
import type { NetworkState } from "../device/network";

export function useNetworkState(): NetworkState | undefined {
  const { network } = useSession().device;
  const [state, setState] = useState<NetworkState>();
  useEffect(() => {
    void network.state().then((first) => setState((later) => later ?? first));
    return network.onChange(setState);
  }, [network]);
  return state;
}
