import { userOfToken } from '../features/accounts/sessions.js';
import { Refusal } from '../lib/refusal.js';

/** Sets `req.token` and `req.user` when the bearer token is live. Anyone else is a guest. */
export const readSession = (parts) => async (req, res, next) => {
  req.token = /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  if (req.token) req.user = await userOfToken(parts, req.token);
  next();
};

export function signedIn(req, res, next) {
  if (!req.user) throw new Refusal(401, 'signed_out', 'Sign in to continue', '请先登录');
  next();
}

export function operatorsOnly(req, res, next) {
  if (!req.user.isOperator) throw new Refusal(403, 'operators_only', 'Only operators can do this', '仅限运营人员操作');
  next();
}
