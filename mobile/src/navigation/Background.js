import { useAccountLanguage } from '../screens/account/queries';
import { useChatSocket } from '../screens/chat/socket';
import { useListSync } from '../screens/lists/queue';

/** The work that goes on whichever screen is showing. */
export function Background() {
  useListSync();
  useChatSocket();
  useAccountLanguage();
  return null;
}
