import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../../hooks/useDevice';

/** While there is something to `close`, Android's back button closes it instead of leaving the app. */
export function useBackButton(close) {
  const { backButton } = useDevice();
  const active = useIsFocused() && Boolean(close);
  const onPress = useEffectEvent(() => close());
  useEffect(() => (active ? backButton.take(() => onPress()) : undefined), [active, backButton]);
}
