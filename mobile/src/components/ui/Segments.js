import { RADIUS, TARGET, themed } from '../../theme';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Segments({ options, titleOf, value, onChange }) {
  const styles = useStyles();
  return (
    <Row gap={0} role="tablist" style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text type="label" tone={option === value ? 'text' : 'soft'} centred>
            {titleOf(option)}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themed((colours) => ({
  track: { alignItems: 'stretch', padding: 2, borderRadius: RADIUS.medium, backgroundColor: colours.well },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET,
    paddingHorizontal: 4,
    borderRadius: RADIUS.medium - 2,
  },
  selected: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.amber },
}));
