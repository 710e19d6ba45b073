import { accountChange, codeAnswer, codeRequest } from '@hopward/common/schemas/account';
import { sendCode, spendCode } from '../features/accounts/codes.js';
import { deleteAccount } from '../features/accounts/deletion.js';
import { endSession, startSession } from '../features/accounts/sessions.js';
import { changeAccount, findOrCreateUser, readAccount } from '../features/accounts/users.js';
import { languageOf } from '../lib/language.js';
import { valid } from '../lib/refusal.js';
import { createRouter, withNoReply } from '../lib/router.js';
import { limitPerAddress } from '../middleware/limits.js';
import { signedIn } from '../middleware/session.js';

const byChannel = (schemas, body) =>
  valid(body?.email || body?.phone === undefined ? schemas.email : schemas.phone, body);

export function accountRoutes(parts) {
  const router = createRouter();

  router.post('/auth/code', limitPerAddress(parts.settings, 1 / 50), async (req, res) => {
    await sendCode(parts, byChannel(codeRequest, req.body), languageOf(req));
    res.json({ sent: true });
  });

  router.post('/auth/verify', limitPerAddress(parts.settings, 1 / 20), async (req, res) => {
    const answer = byChannel(codeAnswer, req.body);
    await spendCode(parts, answer);
    const userId = await findOrCreateUser(parts, answer, languageOf(req));
    res.json({ token: await startSession(parts, userId), user: await readAccount(parts, userId) });
  });

  router.post(
    '/auth/sign-out',
    signedIn,
    withNoReply((req) => endSession(parts, req.token)),
  );

  router.get('/me', signedIn, async (req, res) => res.json(await readAccount(parts, req.user.id)));

  router.patch('/me', signedIn, async (req, res) => {
    await changeAccount(parts, req.user.id, valid(accountChange, req.body));
    res.json(await readAccount(parts, req.user.id));
  });

  router.delete(
    '/me',
    signedIn,
    withNoReply((req) => deleteAccount(parts, req.user.id)),
  );

  return router;
}
