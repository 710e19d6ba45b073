import { backButton } from './backButton';
import { camera } from './camera';
import { connectivity } from './connectivity';
import { contacts } from './contacts';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { MomentPicker } from './MomentPicker';
import { photos } from './photos';
import { secureStore } from './secureStore';

/** Everything that only a phone can do. The app reaches it through `useDevice()` and imports none of it. */
export const device = {
  backButton,
  camera,
  connectivity,
  contacts,
  haptics,
  links,
  location,
  MomentPicker,
  photos,
  secureStore,
};
