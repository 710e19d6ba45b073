import { StyleSheet, View } from 'react-native';

/** Fills its parent. When it is not shown it stays mounted, so a map keeps its camera and a list its place. */
export const Layer = ({ shown, style, children }) => (
  <View aria-hidden={!shown} collapsable={false} style={[StyleSheet.absoluteFill, style, !shown && styles.hidden]}>
    {children}
  </View>
);

const styles = StyleSheet.create({ hidden: { opacity: 0, visibility: 'hidden', pointerEvents: 'none' } });
