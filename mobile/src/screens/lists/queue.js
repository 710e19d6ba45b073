// Every list edit goes through a queue that survives a restart. The lists shown are the server's with the queue applied.
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isPassing, single } from '../../api';
import { useOnline } from '../../hooks/useOnline';
import { showFailure } from '../../hooks/useWrite';
import { queryClient, refresh } from '../../queryClient';
import { keptStore } from '../../state/keptStore';
import { useUserId } from '../../state/session';
import { applyEdit, sendEdit } from './edits';

const RETRY_MS = 10_000;

// The server's lists are stored with the queue, so an edit moves from one to the other in a single write.
const useQueue = keptStore('lists', { saved: null, edits: [] }, { personal: true });

const { queryKey, queryFn } = single(['lists'], '/lists');
const listsQuery = {
  queryKey,
  async queryFn(context) {
    const { items } = await queryFn(context);
    if (!context.signal.aborted) useQueue.setState({ saved: items });
    return null;
  },
};

export const editList = (edit) => useQueue.setState(({ edits }) => ({ edits: [...edits, edit] }));

const nextEdit = () => useQueue.getState().edits[0];

async function sendQueue() {
  for (let edit; (edit = nextEdit()) && onlineManager.isOnline();) {
    const refusal = await sendEdit(edit).then(
      () => null,
      (error) => error,
    );
    // Signing out meanwhile empties the queue.
    if (edit !== nextEdit() || (refusal && (isPassing(refusal) || refusal.status === 401))) return;
    if (refusal) showFailure(refusal);
    // An answer that is on its way may be from before this edit.
    queryClient.cancelQueries({ queryKey });
    useQueue.setState(({ saved, edits }) => ({
      saved: refusal ? saved : applyEdit(saved ?? [], edit),
      edits: edits.slice(1),
    }));
  }
  refresh(queryKey);
}

let sending;

/** Keeps the lists on the phone, and sends the queue, in order, whenever there is a connection. */
export function useListSync() {
  const edits = useQueue((queue) => queue.edits);
  const online = useOnline();
  const signedIn = Boolean(useUserId());
  useQuery({ ...listsQuery, enabled: signedIn });

  useEffect(() => {
    if (!online || !signedIn || edits.length === 0) return;
    const send = () => (sending ??= sendQueue().finally(() => (sending = undefined)));
    const timer = setInterval(send, RETRY_MS);
    send();
    return () => clearInterval(timer);
  }, [online, signedIn, edits]);
}

/** A query whose data is the user's lists. `waiting` is true while edits wait for a connection. */
export function useLists() {
  const { saved, edits } = useQueue();
  const online = useOnline();
  const query = useQuery(listsQuery);
  const userId = useUserId();
  return {
    ...query,
    data: userId && saved ? edits.reduce(applyEdit, saved) : undefined,
    waiting: !online && edits.length > 0,
  };
}
