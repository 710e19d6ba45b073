import { useSyncExternalStore } from 'react';

const listeners = new Set();
let timer;

function subscribe(listener) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The time in milliseconds, rounded down to a step. The component renders again at each step. */
export const useNow = (stepMs = 60_000) =>
  useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
