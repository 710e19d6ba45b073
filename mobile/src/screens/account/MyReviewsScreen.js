import { BEER_ASPECTS } from '@hopward/common/schemas/beer';
import { VENUE_ASPECTS } from '@hopward/common/schemas/venue';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { Notice, PagedList, Screen, Segments, Tappable, Text, Toolbar } from '../../components/ui';
import { writeDay } from '../../lib/dates';
import { TARGET } from '../../theme';
import { myReviewsQuery } from './queries';

export function MyReviewsScreen({ navigation }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState('beer');

  const heading = ({ subject, beerId, venueId, createdAt }) => (
    <Tappable
      gentle
      onPress={() => navigation.navigate(beerId ? 'Beer' : 'Venue', { id: beerId ?? venueId })}
      style={{ flex: 1, minHeight: TARGET }}
    >
      <Text type="strong" tone="amberText">
        {subject}
      </Text>
      <Text type="small" tone="soft">
        {writeDay(createdAt)}
      </Text>
    </Tappable>
  );

  return (
    <Screen title={t('account.mine.MyReviews')}>
      <Toolbar>
        <Segments
          options={['beer', 'venue']}
          titleOf={(each) => t(`review.of.${each}`)}
          value={kind}
          onChange={setKind}
        />
      </Toolbar>
      <PagedList
        query={useInfiniteQuery(myReviewsQuery(kind))}
        render={(review) => (
          <ReviewCard
            review={review}
            aspects={review.beerId ? BEER_ASPECTS : VENUE_ASPECTS}
            heading={heading(review)}
          />
        )}
        empty={<Notice icon="create-outline" title={t('review.noneOfMine')} body={t('review.noneOfMineBody')} />}
      />
    </Screen>
  );
}
