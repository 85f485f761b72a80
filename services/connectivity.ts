import NetInfo from "@react-native-community/netinfo";

export interface Connectivity {
  isOffline(): Promise<boolean>;
  /** Calls `listener` each time the connection returns. Returns the unsubscribe function. */
  subscribeToReconnect(listener: () => void): () => void;
}

/** An unknown state counts as online: the call itself then succeeds or times out. */
export function createDeviceConnectivity(): Connectivity {
  // The reachability check would poll a third-party host on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,

    subscribeToReconnect(listener) {
      let wasOffline = false;
      return NetInfo.addEventListener(({ isConnected }) => {
        const isOffline = isConnected === false;
        if (wasOffline && !isOffline) listener();
        wasOffline = isOffline;
      });
    },
  };
}
