import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNavigateTo } from '../../screens/venues/handoff';
import { Button, Card, closeSheet, Column, IconButton, Row, Tag, Tappable, Text } from '../ui';
import { useVenueWords } from './useVenueWords';
import { VenuePicture } from './VenuePicture';

/** A venue in a list or, when it `floats`, the map's preview card. It reads as one sentence, with Navigate beside it. */
export const VenueRow = memo(function VenueRow({ venue, floats }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherName, type, distance, from, walk, opening } = useVenueWords(venue);
  const score = venue.score?.toFixed(1);
  const howFar = from ? t('venue.distanceFrom', { distance, from }) : distance;
  const sentence = [venue.name, otherName, type, howFar, walk, opening.text, score && t('review.outOfFive', { score })]
    .filter(Boolean)
    .join(', ');
  const navigate = {
    icon: 'navigate',
    label: t('venue.navigateTo', { name: venue.name }),
    onPress: useNavigateTo(venue),
  };

  function open() {
    closeSheet();
    navigation.navigate('Venue', { id: venue.id });
  }

  return (
    <Card floats={floats} style={[styles.card, !floats && styles.inList]}>
      <Tappable gentle label={sentence} onPress={open} style={[styles.body, !floats && styles.fill]}>
        <VenuePicture venue={venue} side={floats ? 68 : 52} />
        <Column gap={2} fill>
          <Text type="strong" lines={2}>
            {venue.name}
          </Text>
          <Text type="note" tone="soft" lines={2}>
            {[otherName, type].filter(Boolean).join(' · ')}
          </Text>
          <Text type="label" tone={opening.tone}>
            {opening.text}
          </Text>
          <Row wrap gap={4} style={styles.tags}>
            {howFar && <Tag kind="amber" title={[howFar, walk].filter(Boolean).join(' · ')} />}
            {score && <Tag icon="star" title={score} />}
          </Row>
        </Column>
      </Tappable>
      {floats ? <Button title={t('venue.navigate')} {...navigate} /> : <IconButton filled {...navigate} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 12 },
  inList: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  fill: { flex: 1 },

  tags: { marginTop: 2 },
});
