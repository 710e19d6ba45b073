import { FRIENDS_PHONES } from '../../logins';
import { useSwitches } from '../switches';

export const contacts = {
  askPermission: async () => useSwitches.getState().contacts === 'allowed',
  // As address books really hold them.
  numbers: async () => [
    FRIENDS_PHONES[0],
    FRIENDS_PHONES[1].slice(3),
    FRIENDS_PHONES[2].replace(/^\+86(\d{3})(\d{4})/, '0086 $1-$2-'),
    '10086',
  ],
};
