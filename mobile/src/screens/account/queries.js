import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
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
  const me = await api.patch('/me', change);
  if (me.id === useSession.getState().userId) queryClient.setQueryData(['me'], me);
}

/** Tells the server which language to write this user's notifications in. */
export function useAccountLanguage() {
  const { language } = useTranslation().i18n;
  const saved = useMe().data?.language;
  useEffect(() => {
    // If this fails, it is tried again at the next start.
    if (saved && saved !== language) changeAccount({ language }).catch(() => {});
  }, [saved, language]);
}

/** Works offline too: the phone forgets the token whether or not the server hears of it. */
export function signOut() {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  forgetSession();
  api.post('/auth/sign-out', {}, { headers }).catch(() => {});
}

export const deleteAccount = () => api.delete('/me').then(forgetSession);
