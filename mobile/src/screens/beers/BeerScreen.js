import { BEER_ASPECTS } from '@hopward/common/schemas/beer';
import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BeerPicture } from '../../components/beers/BeerPicture';
import { writeAbv } from '../../components/beers/BeerRow';
import { LikeButton } from '../../components/LikeButton';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { ScoreBars } from '../../components/reviews/ScoreBars';
import {
  ActionTiles,
  Banner,
  Column,
  Figures,
  Loaded,
  PagedList,
  Row,
  Screen,
  Section,
  Segments,
  Text,
} from '../../components/ui';
import { useAddToList } from '../lists/AddToList';
import { beerQuery, beerReviewsQuery, likeReview } from './queries';
import { WhereToDrink } from './WhereToDrink';

function About({ beer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isListed = beer.status === 'active';
  return (
    <>
      {!isListed && <Banner icon="hourglass-outline" text={t('beer.pendingBody')} />}
      <Row gap={16}>
        <BeerPicture beer={beer} side={104} />
        <Column gap={2} fill>
          <Text type="heading" role="heading" aria-level={2} selectable>
            {beer.name}
          </Text>
          <Text>{beer.brewery}</Text>
          <Text type="note" tone="soft">
            {[beer.style, beer.city, beer.country].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      <Figures
        figures={[
          { value: writeAbv(beer.abv), label: t('beer.abv') },
          { value: beer.ibu, label: t('beer.ibu') },
          { value: beer.avgOverall?.toFixed(1), label: t('review.count', { count: beer.reviewCount }) },
        ]}
      />
      <ActionTiles
        actions={[
          isListed && {
            icon: 'create-outline',
            title: t('review.action'),
            onPress: () => navigation.navigate('BeerReview', { id: beer.id }),
          },
          { icon: 'bookmark-outline', title: t('list.add'), onPress: useAddToList(beer) },
          beer.productId && {
            icon: 'cart-outline',
            title: t('shop.buy'),
            onPress: () => navigation.navigate('Product', { id: beer.productId }),
          },
        ]}
      />
      {beer.description && <Text selectable>{beer.description}</Text>}
      {isListed && <WhereToDrink beer={beer} />}
    </>
  );
}

function Beer({ beer }) {
  const { t } = useTranslation();
  const [sort, setSort] = useState('newest');
  const isListed = beer.status === 'active';
  return (
    <PagedList
      query={useInfiniteQuery({ ...beerReviewsQuery(beer.id, sort), placeholderData: keepPreviousData })}
      header={
        <>
          <About beer={beer} />
          {isListed && (
            <Section title={t('review.title')}>
              <ScoreBars record={beer} aspects={BEER_ASPECTS} />
              {beer.reviewCount > 1 && (
                <Segments
                  options={['newest', 'liked']}
                  titleOf={(order) => t(`review.sort.${order}`)}
                  value={sort}
                  onChange={setSort}
                />
              )}
            </Section>
          )}
        </>
      }
      render={(review) => (
        <ReviewCard
          review={review}
          aspects={BEER_ASPECTS}
          action={<LikeButton of={review} onChange={(liked) => likeReview(review, liked)} />}
        />
      )}
      empty={isListed ? <Text tone="soft">{t('review.none')}</Text> : null}
    />
  );
}

export function BeerScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('beer.title')}>
      <Loaded query={useQuery(beerQuery(route.params.id))}>{(beer) => <Beer beer={beer} />}</Loaded>
    </Screen>
  );
}
