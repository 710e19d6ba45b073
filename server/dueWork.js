import { forgetExpiredCodes } from './features/accounts/codes.js';
import { forgetExpiredSessions } from './features/accounts/sessions.js';
import { cancelUnpaidOrders } from './features/shop/lifecycle.js';
import { settlePayments } from './features/shop/payments.js';
import { closeTastings } from './features/tastings/applications.js';

const INTERVAL_MS = 15_000;

// Deadlines live in rows, so each of these is safe to run at any time and on several servers at once.
const TASKS = [settlePayments, cancelUnpaidOrders, closeTastings, forgetExpiredCodes, forgetExpiredSessions];

export async function runDueWork(parts) {
  for (const task of TASKS) {
    await task(parts).catch((err) => parts.log.error({ err }, `${task.name} failed`));
  }
}

/** Runs what has fallen due, now and from then on. Gives the function that stops it. */
export function repeatDueWork(parts) {
  let running;
  const run = () => (running ??= runDueWork(parts).finally(() => (running = undefined)));
  const timer = setInterval(run, INTERVAL_MS);
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}
