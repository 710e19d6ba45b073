import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ItemCard, Tag } from '../ui';
import { BeerPicture } from './BeerPicture';

export const writeAbv = (abv) => (abv === null ? null : `${abv.toFixed(1)}%`);

/** Opens the beer, unless it is given something else to do. `note` is one more tag. */
export function BeerRow({ beer, note, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ItemCard
      picture={<BeerPicture beer={beer} side={56} />}
      title={beer.name}
      detail={[beer.brewery, beer.style].filter(Boolean).join(' · ')}
      onPress={onPress ?? (() => navigation.push('Beer', { id: beer.id }))}
    >
      {beer.status === 'pending' && <Tag kind="amber" title={t('beer.pending')} />}
      {beer.avgOverall && <Tag kind="amber" icon="star" title={beer.avgOverall.toFixed(1)} />}
      {beer.abv !== null && <Tag title={writeAbv(beer.abv)} />}
      {note && <Tag title={note} />}
    </ItemCard>
  );
}
