import { View } from 'react-native';
import { floating, RADIUS, themed } from '../../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

export const Row = ({ gap = 8, wrap, fill, style, ...rest }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: 'center', gap },
      wrap && { flexWrap: 'wrap' },
      fill && { flex: 1 },
      style,
    ]}
    {...rest}
  />
);

export const Column = ({ gap = 8, fill, style, ...rest }) => (
  <View style={[{ gap }, fill && { flex: 1 }, style]} {...rest} />
);

/** With `onPress` the whole card is a button. `flush` leaves the padding to its rows. */
export function Card({ onPress, flush, floats, style, ...rest }) {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, floats && styles.floats, style];
  return onPress ? <Tappable gentle onPress={onPress} style={look} {...rest} /> : <View style={look} {...rest} />;
}

export const Section = ({ title, action, children }) => (
  <Column gap={10}>
    <Row>
      <Text type="heading" role="heading" aria-level={2} fill>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Column>
);

const useStyles = themed((colours) => ({
  card: { backgroundColor: colours.card, borderColor: colours.edge, borderWidth: 1, borderRadius: RADIUS.large },
  padded: { padding: 14, gap: 10 },
  floats: floating(colours),
}));
