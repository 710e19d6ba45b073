import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../theme';
import { Card, Row, Text } from '../ui';

const averageOf = (record, aspect) => record[`avg${aspect[0].toUpperCase()}${aspect.slice(1)}`];

/** The average of each aspect of a venue or a beer. Nothing until it has a review. */
export function ScoreBars({ record, aspects }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!averageOf(record, aspects[0])) return null;
  return (
    <Card>
      {aspects.map((aspect) => {
        const [name, score] = [t(`review.aspects.${aspect}`), averageOf(record, aspect).toFixed(1)];
        return (
          <Row key={aspect} gap={10} accessible role="img" aria-label={`${name}, ${t('review.outOfFive', { score })}`}>
            <Text type="note" style={styles.name}>
              {name}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${score * 20}%` }]} />
            </View>
            <Text type="figure" style={styles.score}>
              {score}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = themed((colours) => ({
  name: { minWidth: 84 },
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colours.well },
  bar: { height: 8, borderRadius: 4, backgroundColor: colours.amber },
  score: { minWidth: 26, textAlign: 'right' },
}));
