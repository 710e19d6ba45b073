import { useQuery } from '@tanstack/react-query';
import { VenueRow } from '../../components/venues/VenueRow';
import { venueQuery } from '../venues/queries';

/** A pin has all that Navigate needs, so the card opens at once; its picture and score follow. */
export function Preview({ pin }) {
  const { data } = useQuery(venueQuery(pin.id));
  return <VenueRow venue={{ ...pin, photoUrl: data?.photoUrl, score: data?.score, address: data?.address }} floats />;
}
