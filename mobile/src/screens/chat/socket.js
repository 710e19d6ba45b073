import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { api, isPassing } from '../../api';
import { useOnline } from '../../hooks/useOnline';
import { keepConnected } from '../../lib/keepConnected';
import { refresh } from '../../queryClient';
import { keptStore } from '../../state/keptStore';
import { useSession } from '../../state/session';
import { chatsQuery } from './queries';

const ACK_WITHIN_MS = 15_000;

/** `received` came over the socket. `unsent` waits for its acknowledgement, or has a `failure`. */
export const useLive = keptStore(
  'chat',
  { received: [], unsent: [], connections: 0 },
  { personal: true, partialize: ({ unsent }) => ({ unsent: unsent.filter(({ failure }) => !failure) }) },
);

const { getState, setState } = useLive;

let line, overdue;

function transmit(messages) {
  messages.forEach(({ id, chatId, text, imageUrl }) =>
    line?.send({ type: 'message.send', id, chatId, text, imageUrl }),
  );
  // Whatever is not acknowledged in time is sent again on a new socket.
  clearTimeout(overdue);
  if (messages.length > 0) overdue = setTimeout(() => waiting().length > 0 && line?.restart(), ACK_WITHIN_MS);
}

const waiting = () => getState().unsent.filter((message) => !message.failure);

export function sendMessage(content) {
  const message = { id: randomUUID(), from: useSession.getState().userId, ...content };
  setState(({ unsent }) => ({ unsent: [...unsent, message] }));
  transmit([message]);
}

function onFrame({ type, ...frame }) {
  if (type === 'heartbeat') return;
  if (type === 'error') {
    if (isPassing(frame)) return;
    return setState(({ unsent }) => ({
      unsent: unsent.map((message) =>
        message.id === frame.id ? { ...message, failure: frame.error.message } : message,
      ),
    }));
  }
  setState(({ received, unsent }) => ({
    received: [...received.filter(({ id }) => id !== frame.id), frame],
    unsent: unsent.filter(({ id }) => id !== frame.id),
  }));
  if (type === 'message.new') refresh(chatsQuery.queryKey);
}

function onOpen() {
  setState(({ connections }) => ({ connections: connections + 1 }));
  transmit(waiting());
  refresh(chatsQuery.queryKey);
}

/** Keeps the chat socket open while someone is signed in and online. */
export function useChatSocket() {
  const { language } = useTranslation().i18n;
  const token = useSession((session) => session.token);
  const online = useOnline();

  useEffect(() => {
    if (!token || !online) return;
    line = keepConnected(`${api.defaults.baseURL.replace(/^http/, 'ws')}/ws?token=${token}&lang=${language}`, {
      onOpen,
      onFrame,
    });
    return () => {
      line.close();
      line = undefined;
    };
  }, [token, online, language]);
}
