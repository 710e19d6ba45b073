import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { itemsOf } from '../../api';
import { historyQuery, messagesAfter } from './queries';
import { useLive } from './socket';

/** A chat's messages, newest first: its history, what the socket brought, and what it missed while it was down. */
export function useMessages(chatId) {
  const { received, unsent, connections } = useLive();
  const history = useInfiniteQuery(historyQuery(chatId));
  const past = itemsOf(history.data);
  const after = past[0]?.seq ?? 0;
  const { data: missed = [] } = useQuery({
    queryKey: ['chats', chatId, 'missed', after, connections],
    queryFn: () => messagesAfter(chatId, after),
    enabled: Boolean(history.data),
    placeholderData: keepPreviousData,
    retry: true,
    gcTime: 0,
  });

  const here = (message) => message.chatId === chatId;
  const stored = new Map([...received.filter(here), ...missed, ...past].map((message) => [message.id, message]));
  const messages = [
    ...unsent.filter((message) => here(message) && !stored.has(message.id)).reverse(),
    ...[...stored.values()].sort((a, b) => b.seq - a.seq),
  ];
  return { history, messages };
}
