import { randomUUID } from 'node:crypto';
import { KNOWN_ELSEWHERE } from '../barcodes.js';

/** A clock that keeps running from wherever it is put. */
function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    moveTo: (date) => (offset = new Date(date) - Date.now()),
  };
}

/** Confirms every charge until `declining` is set. Like a real provider, it acts once for each key. */
function createPayments(record) {
  const charges = new Map();
  const refunds = new Set();
  return {
    declining: false,
    async charge({ key, orderId, amountFen }) {
      if (!charges.has(key)) {
        charges.set(key, this.declining ? { confirmed: false } : { confirmed: true, ref: `pay_${randomUUID()}` });
        record('payment', orderId, `${this.declining ? 'Declined' : 'Charged'} ${amountFen} fen`);
      }
      return charges.get(key);
    },
    async refund({ ref, orderId, amountFen }) {
      if (!refunds.has(ref)) record('payment', orderId, `Refunded ${amountFen} fen`);
      refunds.add(ref);
    },
  };
}

/** Everything that the server is handed in place of the outside world. What they send lands in `outbox`, newest first. */
export function createStandIns(onSent = () => {}) {
  const outbox = [];
  function record(channel, to, text) {
    outbox.unshift({ channel, to, text });
    onSent(outbox[0]);
  }
  return {
    outbox,
    clock: createClock(),
    mailer: { send: async (to, subject, text) => record('email', to, text) },
    smsSender: { send: async (to, text) => record('sms', to, text) },
    pushSender: { send: async (userId, title, body) => record('push', userId, `${title}: ${body}`) },
    payments: createPayments(record),
    barcodeLookup: { find: async (code) => KNOWN_ELSEWHERE[code] },
  };
}
