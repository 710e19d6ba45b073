import { useListSync } from '../screens/lists/queue';

/** The work that goes on whichever screen is showing. */
export function Background() {
  useListSync();
  return null;
}
