import { VenueRow } from '../../components/venues/VenueRow';
import { useVenue } from '../venues/queries';

/** A pin has all that Navigate needs, so its row shows at once; the picture, score and address follow. */
export function Preview({ pin, floats }) {
  const { data, error } = useVenue(pin.id);
  return error?.status !== 404 && <VenueRow venue={{ ...data, ...pin }} floats={floats} />;
}
