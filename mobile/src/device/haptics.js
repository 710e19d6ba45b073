import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android an impact is a buzz of the motor, far heavier than a key's tick.
const tick = () =>
  Platform.OS === 'android'
    ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
    : impactAsync(ImpactFeedbackStyle.Light);

/** A phone with no motor does nothing. */
export const haptics = { tick: () => tick().catch(() => {}) };
