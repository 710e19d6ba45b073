import { metresBetween, walkMinutes } from '@hopward/common/distance';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { openingLine, writeDistance } from '../../lib/venueWords';
import { useSearch } from '../../screens/map/search';

/** What a row, the preview card and the venue page say about a venue, from where the search stands and at this minute. */
export function useVenueWords(venue) {
  const { t, i18n } = useTranslation();
  const origin = useSearch((search) => search.origin);
  const user = useSearch((search) => search.user);
  const now = useNow();
  const metres = origin && (venue.distanceM ?? metresBetween(origin, venue));
  const minutes = user && walkMinutes(origin?.kind === 'user' ? metres : metresBetween(user, venue));
  return {
    otherName: i18n.language === 'en' && venue.nameEn !== venue.name ? venue.nameEn : null,
    type: t(`venue.types.${venue.type}`),
    distance: origin && writeDistance(metres),
    from: origin && origin.kind !== 'user' ? t(`venue.from.${origin.kind}`, { city: origin[i18n.language] }) : null,
    walk: minutes && origin?.kind === 'user' ? t('venue.walk', { minutes }) : null,
    opening: openingLine(venue.hours, now, minutes),
  };
}
