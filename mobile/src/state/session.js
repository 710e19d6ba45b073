import { create } from 'zustand';
import { persistOptions, queryClient } from '../queryClient';
import { emptyPersonalStores } from './keptStore';

const KEY = 'hopward.session';
const GUEST = { token: null, userId: null };

export const useSession = create(() => GUEST);

/** Null for a guest. */
export const useUserId = () => useSession((session) => session.userId);

export async function restoreSession(secureStore) {
  // A keystore that cannot be read, as after a restore to another phone, only means signing in again.
  const saved = await secureStore.get(KEY).catch(() => null);
  useSession.setState(JSON.parse(saved) ?? GUEST);
}

/** Writes each change of session to the secure store. Gives the function that stops it. */
export const keepSessionIn = (secureStore) =>
  useSession.subscribe((session) =>
    session.token ? secureStore.set(KEY, JSON.stringify(session)) : secureStore.remove(KEY),
  );

export function beginSession({ token, user }) {
  queryClient.setQueryData(['me'], user);
  useSession.setState({ token, userId: user.id });
  queryClient.invalidateQueries();
}

/** Leaves nothing of the account on the phone. */
export function forgetSession() {
  persistOptions.persister.removeClient();
  emptyPersonalStores();
  useSession.setState(GUEST);
  queryClient.resetQueries();
}
