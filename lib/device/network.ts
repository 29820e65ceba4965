import { addNetworkStateListener } from "expo-network";
import type { Network } from "@/lib/session/parts";

export const network: Network = {
  onChange(listener) {
    // Android also reports every change of signal strength, which must not cut off the requests under way.
    let last: string | undefined;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const state = [type, isConnected, isInternetReachable].join();
      if (state !== last) listener();
      last = state;
    });
    return () => subscription.remove();
  },
};
