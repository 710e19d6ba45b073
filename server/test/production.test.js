import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { sha256 } from '../features/accounts/hashes.js';
import { createCaller } from './support/caller.js';
import { runScript } from './support/commands.js';
import { startProduction } from './support/process.js';
import { addProduct, shopper } from './support/records.js';
import { connect } from './support/socket.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();

test('production refuses to start without its settings, and names them', async () => {
  const { code, output } = await runScript(api, '../index', []);
  assert.deepEqual([code, output.match(/\w+(?=: Required)/g)], [1, ['APP_SECRET', 'SMTP_URL', 'MAIL_FROM']]);
});

test('production mails codes over SMTP, offers nothing that it has no vendor for, and logs no secrets', async (context) => {
  const letters = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, session, done) => done(address.startsWith('bounce') ? new Error(`No ${address}`) : null),
    onData: (stream, session, done) => text(stream).then((letter) => letters.push(letter) && done()),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const server = await startProduction({
    DATABASE_URL: api.settings.DATABASE_URL,
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  });
  context.after(() => Promise.all([smtp.close(), server.stop()]));
  const guest = createCaller(server.url);

  assert.equal((await guest.post('/auth/code', { email: 'bounce@example.com' })).body.error.code, 'code_not_sent');
  await guest.ok.post('/auth/code', { email: 'mei@example.com' });
  const [code] = letters[0].match(/^\d{6}(?= is your)/m);
  const mei = createCaller(server.url, (await guest.ok.post('/auth/verify', { email: 'mei@example.com', code })).token);
  await mei.ok.get('/venues?lat=31.234567&lng=121.456789');
  await mei.ok.post('/contacts/match', { hashes: [sha256('+8613800138000')] });
  await mei.ok.get('/streets/14/13720/6694.pbf');
  const line = await connect(mei);

  assert.deepEqual(await guest.ok.get('/capabilities'), { phoneSignIn: false, notifications: false, payments: false });
  assert.equal((await guest.post('/auth/code', { phone: '13800138000' })).body.error.code, 'phone_sign_in_off');
  assert.equal((await guest.get('/dev/outbox')).status, 404);
  const buyer = await shopper(api, { points: 9 });
  assert.equal((await buyer.order(await addProduct(api.operator), 1, { server })).body.error.code, 'payments_off');
  assert.equal(
    (await buyer.order(await addProduct(api.operator, { store: 'points', pointsCost: 9 }), 1, { server })).status,
    201,
  );

  assert.deepEqual([await server.stop(), await line.closed], [0, 1012]);
  assert.match(server.output, /"method":"GET","path":"\/venues","status":200/);
  for (const secret of [
    '31.234567',
    '13720/6694',
    mei.token,
    `${code} is`,
    `"${code}"`,
    '13800138000',
    '@example.com',
    sha256('+8613800138000'),
  ]) {
    assert.ok(!server.output.includes(secret), secret);
  }
});
