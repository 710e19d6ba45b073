import { floating, RADIUS, TARGET, themed } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** With the role `checkbox` or `radio` it reports `selected`; as a plain button it only shows it. */
export function Chip({ title, icon, iconColour, opens, selected = false, role = 'button', floats, ...rest }) {
  const styles = useStyles();
  const tone = selected ? 'onAmber' : 'text';
  return (
    <Tappable
      role={role}
      label={title}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, floats && styles.floats, selected && styles.selected]}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tone={tone} colour={selected ? undefined : iconColour} />}
      <Text type="label" tone={tone} lines={1}>
        {title}
      </Text>
      {opens && <Icon name="chevron-down" size={13} tone={tone} />}
    </Tappable>
  );
}

const TAG_INK = { plain: 'soft', amber: 'amberText', hop: 'hop', danger: 'danger' };

/** A small label that cannot be pressed. */
export function Tag({ title, icon, kind = 'plain' }) {
  const styles = useStyles();
  return (
    <Row gap={4} style={[styles.tag, styles[kind]]}>
      {icon && <Icon name={icon} size={12} tone={TAG_INK[kind]} />}
      <Text type="small" tone={TAG_INK[kind]}>
        {title}
      </Text>
    </Row>
  );
}

const useStyles = themed((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 280,
    paddingHorizontal: 13,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.edge,
    backgroundColor: colours.card,
  },
  floats: floating(colours),
  selected: { backgroundColor: colours.amber, borderColor: colours.amber },
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADIUS.small, maxWidth: '100%' },
  plain: { backgroundColor: colours.well },
  amber: { backgroundColor: colours.amberWash },
  hop: { backgroundColor: colours.hopWash },
  danger: { backgroundColor: colours.dangerWash },
}));
