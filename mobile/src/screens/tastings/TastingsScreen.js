import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { BeerPicture } from '../../components/beers/BeerPicture';
import { ItemCard, Notice, PagedList, Screen, Tag } from '../../components/ui';
import { writeDay } from '../../lib/dates';
import { tastingsQuery } from './queries';

const KINDS = { open: 'hop', applied: 'amber', selected: 'hop', reviewed: 'hop', lapsed: 'danger' };

/** Where the user stands with a tasting or, if they did not apply, where the tasting does. */
export const stageOf = ({ state, upcoming, status }) => state ?? (upcoming ? 'upcoming' : status);

export function Stage({ tasting }) {
  const { t } = useTranslation();
  return <Tag kind={KINDS[stageOf(tasting)]} title={t(`tasting.stages.${stageOf(tasting)}`)} />;
}

export function TastingsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const mine = route.name === 'MyTastings';
  return (
    <Screen title={t(mine ? 'account.mine.MyTastings' : 'tasting.all')}>
      <PagedList
        query={useInfiniteQuery(tastingsQuery(mine))}
        empty={
          <Notice
            icon="flask-outline"
            title={t('tasting.none')}
            body={t('tasting.pitch')}
            action={mine && { title: t('tasting.all'), onPress: () => navigation.navigate('Tastings') }}
          />
        }
        render={(tasting) => (
          <ItemCard
            picture={<BeerPicture beer={tasting.beer} side={68} />}
            title={tasting.title}
            detail={`${writeDay(tasting.applyStart)} – ${writeDay(tasting.applyEnd)}`}
            onPress={() => navigation.navigate('Tasting', { id: tasting.id })}
          >
            <Stage tasting={tasting} />
          </ItemCard>
        )}
      />
    </Screen>
  );
}
