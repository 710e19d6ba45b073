import { useMutation } from '@tanstack/react-query';
import { refreshAll } from '../api';
import { toast } from './Toast';

/** A button that calls the server, after the question `ask` if there is one, and says how that went. */
export function Action({ run, ask, done, kind, children }) {
  const { mutate, isPending } = useMutation({
    mutationFn: run,
    onSuccess: () => toast(done),
    onError: (error) => toast(Object.values(error.fields ?? {})[0] ?? error.message, 'bad'),
    onSettled: refreshAll,
  });
  return (
    <button
      type="button"
      className={kind}
      disabled={isPending}
      onClick={() => (!ask || window.confirm(ask)) && mutate()}
    >
      {children}
    </button>
  );
}
