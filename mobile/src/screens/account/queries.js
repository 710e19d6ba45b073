import { useQuery } from '@tanstack/react-query';
import { api, paged, single } from '../../api';
import { KEPT, queryClient } from '../../queryClient';
import { forgetSession, useSession, useUserId } from '../../state/session';

export const useMe = () => useQuery({ ...single(['me'], '/me'), ...KEPT, enabled: Boolean(useUserId()) });

/** Which of `phoneSignIn`, `notifications` and `payments` the server has a vendor for. */
export const useCapabilities = () => useQuery({ ...single(['capabilities'], '/capabilities'), ...KEPT }).data ?? {};

export const ledgerQuery = paged(['me', 'points'], '/me/points');

/** `kind` is beer or venue. */
export const myReviewsQuery = (kind) => paged(['me', 'reviews', kind], `/me/${kind}-reviews`);

export async function changeAccount(change) {
  queryClient.setQueryData(['me'], await api.patch('/me', change));
}

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export function signOut() {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  forgetSession();
  api.post('/auth/sign-out', {}, { headers }).catch(() => {});
}
