import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM } from '@hopward/common/schemas/venue';
import { keptStore } from '../../state/keptStore';

export const RADII_KM = [1, 2, 5, 10, 20, MAX_RADIUS_KM];

/** What the map is looking for, and from where. */
export const useSearch = keptStore(
  'search',
  {
    /** `{ kind, lat, lng }`. The kind is user, last (the user, before a restart), area, or city (with `zh` and `en`). */
    origin: null,
    /** The user's position, once it is known in this run of the app. */
    user: null,
    /** The city picked last, until the user is located. */
    city: null,
    types: [],
    chosenRadius: DEFAULT_RADIUS_KM,
    /** A picked city, or a hunt for one beer, takes the widest radius until a radius is chosen. */
    wholeCity: false,
    /** Null, 'now', or an ISO instant. */
    open: null,
    /** Null, or `{ id, name }`. */
    beer: null,
    /** The camera moves when the key changes. */
    frame: { key: 0, shows: 'nearest' },
  },
  {
    partialize: ({ user, origin, city, types, chosenRadius, wholeCity }) => ({
      origin: city ?? (user ? { ...user, kind: 'last' } : origin),
      frame: { key: 0, shows: city ? 'all' : 'nearest' },
      city,
      types,
      chosenRadius,
      wholeCity: wholeCity && Boolean(city),
    }),
  },
);

const { setState } = useSearch;

const reframe = (shows, change) => setState(({ frame }) => ({ ...change, frame: { key: frame.key + 1, shows } }));

export const radiusOf = (search) => (search.wholeCity ? MAX_RADIUS_KM : search.chosenRadius);

export function searchCity(picked) {
  const city = { ...picked, kind: 'city' };
  reframe('all', { origin: city, city, wholeCity: true });
}

export const searchAroundUser = (user) =>
  reframe('nearest', {
    user,
    origin: { ...user, kind: 'user' },
    city: null,
    wholeCity: Boolean(useSearch.getState().beer),
  });

export const searchArea = (centre) => setState({ origin: { ...centre, kind: 'area' } });

export const searchBeer = (beer) => reframe('nearest', { beer, open: null, types: [], wholeCity: true });

export const dropBeer = () => setState(({ city }) => ({ beer: null, wholeCity: Boolean(city) }));

export const chooseRadius = (chosenRadius) => reframe('ring', { chosenRadius, wholeCity: false });

export const toggleType = (type) =>
  setState(({ types }) => ({
    types: types.includes(type) ? types.filter((other) => other !== type) : [...types, type].sort(),
  }));

/** The query of `GET /venues`. */
export const paramsOf = (search) => ({
  lat: search.origin.lat,
  lng: search.origin.lng,
  radius: radiusOf(search),
  type: search.types.join() || undefined,
  open: search.open ?? undefined,
  beer: search.beer?.id,
});
