import { useInfiniteQuery } from '@tanstack/react-query';
import { api, itemsOf, paged, single } from '../../api';
import { refresh } from '../../queryClient';
import { useUserId } from '../../state/session';

export const chatsQuery = paged(['chats', 'all'], '/chats');

export const chatQuery = (id) => single(['chats', id], `/chats/${id}`);

export const historyQuery = (id) => ({
  ...paged(['chats', id, 'history'], `/chats/${id}/messages`, { limit: 40 }),
  gcTime: 0,
});

export const openChat = (userId) => api.post('/chats', { userId });

export const markRead = (id, seq) => api.put(`/chats/${id}/read`, { seq }).then(() => refresh(chatsQuery.queryKey));

/** Every message that followed this one. */
export async function messagesAfter(id, after) {
  const { items, next } = await api.get(`/chats/${id}/messages`, { params: { after, limit: 200 } });
  return next ? [...items, ...(await messagesAfter(id, items.at(-1).seq))] : items;
}

export function useUnread() {
  const { data } = useInfiniteQuery({ ...chatsQuery, enabled: Boolean(useUserId()) });
  return itemsOf(data).reduce((sum, chat) => sum + chat.unread, 0);
}
