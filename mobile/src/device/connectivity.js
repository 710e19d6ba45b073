import { addEventListener, configure } from '@react-native-community/netinfo';

export const connectivity = {
  /** Tells `listener` whether the phone is online, now and at each change. Gives the function that stops it. */
  watch(reachabilityUrl, listener) {
    // Any answer from our server proves a connection. NetInfo would not always pass that on: it also reports Android's
    // own verdict, which depends on reaching Google.
    async function reachabilityTest() {
      listener(true);
      return true;
    }
    // NetInfo's default probe is a Google host too, which China blocks.
    configure({ reachabilityUrl, reachabilityTest, useNativeReachability: false });
    return addEventListener((state) => listener(state.isConnected !== false && state.isInternetReachable !== false));
  },
};
