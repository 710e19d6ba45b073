// What earlier searches have told the phone. It stands in while the server is slow, and answers when the server cannot.
import { metresBetween } from '@hopward/common/distance';
import { chinaMinute, isOpenAt } from '@hopward/common/hours/schedule';
import { unpackPins } from '@hopward/common/pins';
import { itemsOf } from '../../api';
import { queryClient } from '../../queryClient';

const SEARCHES_USED = 3;

/** The `list` or `pins` answers on the phone, newest first. */
const answers = (kind) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: ['venues', kind], predicate: ({ state }) => Boolean(state.data) })
    .map(({ queryKey, state: { data, dataUpdatedAt } }) => ({ kind, params: queryKey[2], data, dataUpdatedAt }))
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);

const venuesIn = ({ kind, data }) => (kind === 'pins' ? unpackPins(data) : itemsOf(data));

const isUnfiltered = ({ params }) => !params.type && !params.open;

export const lastAnswer = (kind, beer) => answers(kind).find(({ params }) => params.beer === beer);

export function savedVenue(id) {
  for (const answer of [...answers('list'), ...answers('pins')]) {
    const venue = venuesIn(answer).find((each) => each.id === id);
    if (venue) return { ...venue, distanceM: undefined };
  }
}

/** Those of the venues that pass a search's type and hours filters, measured from its centre, nearest first. */
export function matching(venues, params, now) {
  const types = params.type?.split(',');
  const minute = chinaMinute(Date.parse(params.open) || now);
  return venues
    .filter(({ type, hours }) => (!types || types.includes(type)) && (!params.open || isOpenAt(hours, minute)))
    .map((venue) => ({ ...venue, distanceM: metresBetween(params, venue) }))
    .sort((a, b) => a.distanceM - b.distanceM || a.id - b.id);
}

/** The phone's own answer to a search. */
export function searchSaved(params, now) {
  const recent = ['pins', 'list'].flatMap((kind) => {
    const all = answers(kind).filter((answer) => answer.params.beer === params.beer);
    return [...all.slice(0, SEARCHES_USED), ...all.filter(isUnfiltered).slice(0, SEARCHES_USED)];
  });

  const known = new Map();
  for (const answer of [...new Set(recent)].sort((a, b) => a.dataUpdatedAt - b.dataUpdatedAt)) {
    const venues = venuesIn(answer).map((venue) => ({ ...known.get(venue.id), ...venue }));
    // These pins are everything in their circle, so whatever else was known there has since been retired.
    if (answer.kind === 'pins' && isUnfiltered(answer)) {
      known.forEach(
        (venue, id) => metresBetween(answer.params, venue) <= answer.params.radius * 1000 && known.delete(id),
      );
    }
    venues.forEach((venue) => known.set(venue.id, venue));
  }
  return matching([...known.values()], params, now).filter(({ distanceM }) => distanceM <= params.radius * 1000);
}
