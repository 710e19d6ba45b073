import { useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useDevice } from '../../hooks/useDevice';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

/** Everything that can be pressed. `gentle` suits something as wide as the screen. */
export function Tappable({ onPress, label, role = 'button', disabled, gentle, style, ...rest }) {
  const { haptics } = useDevice();
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue) =>
    Animated.spring(scale, { toValue, stiffness: 500, damping: 26, useNativeDriver: true }).start();

  function press() {
    haptics.tick();
    onPress();
  }

  return (
    <SpringingPressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onPressIn={() => springTo(gentle ? 0.98 : 0.94)}
      onPressOut={() => springTo(1)}
      style={[style, { transform: [{ scale }] }, disabled && { opacity: 0.5 }]}
      {...rest}
    />
  );
}
