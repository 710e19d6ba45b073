import { create } from 'zustand';
import { persistOptions, queryClient } from '../queryClient';
import { emptyPersonalStores, keptStore } from './keptStore';

const KEY = 'hopward.session';
const GUEST = { token: null, userId: null };

export const useSession = create(() => GUEST);

/** Whose the personal stores are. It outlasts an expired session, so that their waiting edits do too. */
const useOwner = keptStore('owner', { id: null }, { personal: true });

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
  if (useOwner.getState().id !== user.id) emptyPersonalStores();
  queryClient.setQueryData(['me'], user);
  useSession.setState({ token, userId: user.id });
  queryClient.invalidateQueries();
}

/** The server no longer knows the token. What is on screen stays, so that a draft survives signing in again. */
export function expireSession() {
  useOwner.setState({ id: useSession.getState().userId });
  useSession.setState(GUEST);
  queryClient.removeQueries({ type: 'inactive' });
  queryClient.resetQueries({ queryKey: ['me'] });
}

/** Leaves nothing of the account on the phone. */
export function forgetSession() {
  persistOptions.persister.removeClient();
  emptyPersonalStores();
  useSession.setState(GUEST);
  queryClient.resetQueries();
}
