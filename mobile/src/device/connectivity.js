import { addEventListener, configure } from '@react-native-community/netinfo';

export const connectivity = {
  /** Tells `listener` whether the phone is online, now and at each change. Gives the function that stops it. */
  watch(reachabilityUrl, listener) {
    // NetInfo's own probe is a Google host, which China blocks. Any answer from our server proves a connection.
    configure({ reachabilityUrl, reachabilityTest: async () => true, useNativeReachability: false });
    return addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false));
  },
};
