import { VENUE_ASPECTS } from '@hopward/common/schemas/venue';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { ScoreBars } from '../../components/reviews/ScoreBars';
import {
  ActionTiles,
  Banner,
  Button,
  Column,
  Figures,
  Footer,
  Loaded,
  Menu,
  MenuRow,
  PagedList,
  PhotoStrip,
  Screen,
  Section,
  Tappable,
  Text,
  toast,
} from '../../components/ui';
import { VenuePicture } from '../../components/venues/VenuePicture';
import { useVenueWords } from '../../components/venues/useVenueWords';
import { WeekHours } from '../../components/venues/WeekHours';
import { useDevice } from '../../hooks/useDevice';
import { useOnline } from '../../hooks/useOnline';
import { fullAddress } from '../../lib/venueWords';
import { RADIUS } from '../../theme';
import { copyAddress, useNavigateTo } from './handoff';
import { OnTap } from './OnTap';
import { useVenue, venueReviewsQuery } from './queries';

function Cover({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const urls = venue.photoUrls ?? [];
  const picture = (
    <VenuePicture venue={venue} style={{ height: venue.photoUrl ? 220 : 120, borderRadius: RADIUS.large }} />
  );
  if (urls.length === 0) return picture;
  return (
    <Column>
      <Tappable gentle label={t('venue.seePhotos')} onPress={() => navigation.navigate('Photos', { urls, index: 0 })}>
        {picture}
      </Tappable>
      {urls.length > 1 && <PhotoStrip urls={urls} side={52} />}
    </Column>
  );
}

function About({ venue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useDevice();
  const { otherName, type, distance, from, walk, opening } = useVenueWords(venue);
  const online = useOnline();

  // A listing may give several numbers, or an extension: the first number is the one to ring.
  const number = venue.phone?.replace(/[\s().-]/g, '').match(/\+?\d{5,}/)?.[0];
  const call = () => links.open(`tel:${number}`).catch(() => toast(t('venue.cannotOpen'), 'danger'));

  return (
    <>
      {!online && <Banner icon="cloud-offline-outline" text={t('venue.offline')} />}
      <Cover venue={venue} />
      <Column gap={2}>
        <Text type="title" role="heading" aria-level={2} selectable>
          {venue.name}
        </Text>
        <Text tone="soft">{[otherName, type].filter(Boolean).join(' · ')}</Text>
        <Text type="strong" tone={opening.tone}>
          {opening.text}
        </Text>
      </Column>
      <Figures
        figures={[
          { value: distance, label: from ?? walk ?? t('venue.away') },
          { value: venue.score?.toFixed(1), label: t('review.count', { count: venue.reviewCount ?? 0 }) },
        ]}
      />
      <ActionTiles
        actions={[
          {
            icon: 'create-outline',
            title: t('review.action'),
            onPress: () => navigation.navigate('VenueReview', { id: venue.id }),
          },
          number && { icon: 'call-outline', title: t('venue.call'), onPress: call },
          { icon: 'copy-outline', title: t('venue.copyAddress'), onPress: () => copyAddress(venue) },
          {
            icon: 'car-outline',
            title: t('venue.showDriver'),
            onPress: () => navigation.navigate('Driver', { id: venue.id }),
          },
        ]}
      />
      <Menu>
        {venue.hours && <WeekHours hours={venue.hours} />}
        <MenuRow icon="location-outline" title={fullAddress(venue)} />
        {venue.phone && <MenuRow icon="call-outline" title={venue.phone} />}
      </Menu>
      {venue.taps && <OnTap venue={venue} />}
      <Section title={t('review.title')}>
        <ScoreBars record={venue} aspects={VENUE_ASPECTS} />
      </Section>
    </>
  );
}

function Venue({ venue }) {
  const { t } = useTranslation();
  return (
    <>
      <PagedList
        query={useInfiniteQuery(venueReviewsQuery(venue.id))}
        header={<About venue={venue} />}
        render={(review) => <ReviewCard review={review} aspects={VENUE_ASPECTS} />}
        empty={<Text tone="soft">{t('review.none')}</Text>}
        bottom={0}
      />
      <Footer>
        <Button icon="navigate" title={t('venue.navigate')} onPress={useNavigateTo(venue)} />
      </Footer>
    </>
  );
}

export function VenueScreen({ route }) {
  const { t } = useTranslation();
  const query = useVenue(route.params.id);
  return (
    <Screen title={t('venue.title')}>
      <Loaded query={query}>{(venue) => <Venue venue={venue} />}</Loaded>
    </Screen>
  );
}
