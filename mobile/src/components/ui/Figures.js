import { RADIUS, themed } from '../../theme';
import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A strip of `{ value, label }`. Those with no value take no room. */
export function Figures({ figures }) {
  const styles = useStyles();
  const shown = figures.filter(({ value }) => value !== null && value !== undefined);
  if (shown.length === 0) return null;
  return (
    <Card flush style={styles.strip}>
      {shown.map(({ value, label }, i) => (
        <Column key={label} gap={0} fill accessible style={[styles.figure, i > 0 && styles.divided]}>
          <Text type="heading" centred>
            {value}
          </Text>
          <Text type="small" tone="soft" centred>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

/** A row of `{ icon, title, onPress }`. Falsy entries take no room. */
export function ActionTiles({ actions }) {
  const styles = useStyles();
  return (
    <Row style={styles.tiles}>
      {actions.filter(Boolean).map(({ icon, title, onPress }) => (
        <Tappable key={icon} onPress={onPress} style={styles.tile}>
          <Icon name={icon} size={22} tone="amberText" />
          <Text type="small" centred>
            {title}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  strip: { flexDirection: 'row', paddingVertical: 12 },
  figure: { paddingHorizontal: 6 },
  divided: { borderLeftWidth: 1, borderColor: colours.edge },
  tiles: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 12,
    borderRadius: RADIUS.medium,
    backgroundColor: colours.well,
  },
}));
