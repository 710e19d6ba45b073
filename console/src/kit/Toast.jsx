import { useEffect, useState } from 'react';

const SHOWN_MS = 5000;
const toasts = new EventTarget();

export const toast = (message, kind = 'good') =>
  toasts.dispatchEvent(new CustomEvent('toast', { detail: { message, kind } }));

export function Toast() {
  const [latest, setLatest] = useState(null);
  useEffect(() => {
    const show = ({ detail }) => setLatest(detail);
    const timer = setTimeout(setLatest, SHOWN_MS, null);
    toasts.addEventListener('toast', show);
    return () => {
      clearTimeout(timer);
      toasts.removeEventListener('toast', show);
    };
  }, [latest]);
  return <div role="status">{latest && <p className={`toast ${latest.kind}`}>{latest.message}</p>}</div>;
}
