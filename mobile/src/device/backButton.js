import { BackHandler } from 'react-native';

export const backButton = {
  /** Sends Android's back button to `onPress` alone. Gives the function that hands it back. */
  take(onPress) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  },
};
