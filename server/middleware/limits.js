import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { Refusal } from '../lib/refusal.js';

export const tooManyRequests = () =>
  new Refusal(429, 'too_many_requests', 'Too many requests. Try again in a minute.', '请求太频繁，请一分钟后再试');

/** A limit per IP address and minute, as a share of REQUESTS_PER_MINUTE. */
export const limitPerAddress = (settings, share = 1) =>
  rateLimit({
    windowMs: 60_000,
    limit: Math.ceil(settings.REQUESTS_PER_MINUTE * share),
    // An IPv4 address arrives dressed as IPv6, which is slow to parse.
    keyGenerator: (req) => ipKeyGenerator(String(req.ip).replace(/^::ffff:(?=\d+\.)/, '')),
    legacyHeaders: false,

    handler(req, res, next) {
      res.set('Retry-After', '60');
      next(tooManyRequests());
    },
  });
