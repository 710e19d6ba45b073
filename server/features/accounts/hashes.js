import { createHmac, hash } from 'node:crypto';

export const sha256 = (value) => hash('sha256', value);

/** Phone numbers and codes are few enough to try them all, so their hashes need the server's secret. */
export const keyedHash = (settings, value) => createHmac('sha256', settings.APP_SECRET).update(value).digest('hex');

/** What `users.phone_hash` holds. It is keyed over the SHA-256 that phones send for their contacts. */
export const phoneHash = (settings, e164) => keyedHash(settings, sha256(e164));
