import { PALETTES } from '@hopward/common/palette';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '../state/preferences';

export const DISPLAY_FACE = 'Bitter';
export const MARGIN = 16;
export const TARGET = 44;
export const RADIUS = { small: 10, medium: 14, large: 20, round: 999 };

export const TYPE = {
  title: { fontFamily: DISPLAY_FACE, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: DISPLAY_FACE, fontSize: 20, lineHeight: 27 },
  figure: { fontFamily: DISPLAY_FACE, fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
};

export function useScheme() {
  const system = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  return (appearance === 'system' ? system : appearance) === 'dark' ? 'dark' : 'light';
}

export const useColours = () => PALETTES[useScheme()];

/** Gives a hook for a style sheet that is written once for both palettes. */
export function themed(write) {
  const sheets = { light: StyleSheet.create(write(PALETTES.light)), dark: StyleSheet.create(write(PALETTES.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** The shadow of whatever floats over the map or the page. */
export const floating = (colours) => ({ boxShadow: `0 3px 12px ${colours.shadow}` });
