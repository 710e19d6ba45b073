import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { photoAddress } from '../../api';
import { RADIUS, useColours } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A photo over what is drawn in its place (`children`), which shows while it loads and when there is none. */
export function Picture({ url, side, tint, style, children }) {
  const colours = useColours();
  const frame = side && { width: side, height: side, borderRadius: RADIUS.small };
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: `${tint ?? colours.amber}26` }, frame, style]}>
      {children}
      {url && (
        <Image
          source={photoAddress(url, side <= 130 ? 'small' : 'large')}
          recyclingKey={url}
          accessibilityLabel=""
          transition={120}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export const GlyphPicture = ({ icon, side = 56, ...rest }) => (
  <Picture side={side} {...rest}>
    <Icon name={icon} size={side * 0.45} tone="amberText" />
  </Picture>
);

export const Avatar = ({ person, side = 40 }) => (
  <Picture url={person.avatarUrl} side={side} style={styles.round}>
    {person.deleted ? (
      <Icon name="person" size={side / 2} tone="soft" />
    ) : (
      <Text type={side > 50 ? 'title' : 'figure'} tone="amberText" allowFontScaling={false}>
        {[...person.nickname][0].toUpperCase()}
      </Text>
    )}
  </Picture>
);

export const Mark = ({ side }) => (
  <Image source={require('../../../assets/mark.png')} accessibilityLabel="" style={{ width: side, height: side }} />
);

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  round: { borderRadius: RADIUS.round },
});
