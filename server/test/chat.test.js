import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addHours } from 'date-fns';
import { everyItem, times, upload } from './support/caller.js';
import { picture } from './support/records.js';
import { connect } from './support/socket.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { guest, signIn } = api;

async function couple() {
  const [mei, li] = [await signIn({ nickname: 'Mei' }), await signIn()];
  const chats = await Promise.all([mei.ok.post('/chats', { userId: li.id }), li.ok.post('/chats', { userId: mei.id })]);
  assert.equal(chats[0].id, chats[1].id);
  return { mei, li, chatId: chats[0].id };
}

test('two people on different servers talk in order, and a message sent twice arrives once', async () => {
  const { mei, li, chatId } = await couple();
  const [sender, receiver] = [await connect(mei), await connect(li, await api.addServer())];
  const messages = times(10, (i) => ({ id: randomUUID(), chatId, text: `No. ${i}` }));
  messages.flatMap((message) => [message, message]).forEach(sender.send);

  for (const { id, text } of messages) {
    assert.deepEqual([(await sender.next('message.ack')).id, (await sender.next('message.ack')).id], [id, id]);
    const received = await receiver.next('message.new');
    assert.deepEqual([received.text, received.from], [text, mei.id]);
  }
  const missed = await everyItem(li, `/chats/${chatId}/messages?after=${messages[6].id}&limit=2`);
  assert.deepEqual(
    missed.map(({ text }) => text),
    ['No. 7', 'No. 8', 'No. 9'],
  );
  assert.equal(api.outbox.filter(({ to }) => to === li.id).length, 10);

  await li.ok.put(`/chats/${chatId}/read`, { seq: 7 });
  assert.deepEqual(
    (await li.ok.get('/chats')).items.map(({ unread, lastText }) => [unread, lastText]),
    [[3, 'No. 9']],
  );
});

test('nobody reads a chat, or its images, that they are not in', async () => {
  const { mei, li, chatId } = await couple();
  const outsider = await signIn();
  const photo = upload(await picture().toBuffer(), 'a.jpg');
  const { url } = await mei.ok.post(`/chats/${chatId}/media`, photo);
  const sender = await connect(mei);
  sender.send({ chatId, imageUrl: url });
  await sender.next('message.ack');
  const [{ imageUrl }] = (await li.ok.get(`/chats/${chatId}/messages`)).items;
  assert.equal((await guest.get(imageUrl)).status, 200);

  const unsigned = url.split('?')[0];
  const asPublic = unsigned.replace('chat-media', 'media');
  for (const path of [
    `/chats/${chatId}`,
    `/chats/${chatId}/messages`,
    unsigned,
    asPublic,
    url.replace('expires=', 'expires=9'),
  ]) {
    assert.equal((await outsider.get(path)).status, 404, path);
  }
  assert.equal((await outsider.post(`/chats/${chatId}/media`, photo)).status, 404);
  assert.equal((await mei.post('/posts', { title: 'Leak', photoUrls: [asPublic] })).status, 422);

  const intruder = await connect(outsider);
  intruder.send({ chatId, text: 'Hello' });
  intruder.send({ chatId: (await outsider.ok.post('/chats', { userId: li.id })).id, imageUrl: unsigned });
  assert.deepEqual([(await intruder.next('error')).status, (await intruder.next('error')).status], [404, 422]);

  api.clock.moveTo(addHours(api.clock.now(), 2));
  assert.equal((await guest.get(imageUrl)).status, 404);
});

test('a block stops messages both ways', async () => {
  const { mei, li, chatId } = await couple();
  await mei.ok.put(`/users/${li.id}/block`);
  for (const user of [mei, li]) {
    const line = await connect(user);
    line.send({ chatId, text: 'Hello' });
    assert.equal((await line.next('error')).error.code, 'blocked');
  }
});

test('malformed and oversized frames get an error, and harm nobody else', async () => {
  const { mei, li, chatId } = await couple();
  const [clumsy, bystander] = [await connect(mei), await connect(li)];
  const frames = {
    unreadable: ['{', Buffer.from([255, 0])],
    invalid: ['null', '[]', '{"type":"message.send","text":"\\u0000"}'],
    too_large: ['x'.repeat(40_000)],
  };
  for (const [code, examples] of Object.entries(frames)) {
    for (const frame of examples) {
      clumsy.socket.send(frame);
      assert.equal((await clumsy.next('error')).error.code, code);
    }
  }
  clumsy.socket.send('x'.repeat(2 ** 20 + 1));
  assert.equal(await clumsy.closed, 1009);
  bystander.send({ chatId, text: 'Still here' });
  assert.equal((await bystander.next('message.ack')).seq, 1);
});

test('signing out closes the socket, on any server, and its token opens no other', async () => {
  const user = await signIn();
  const line = await connect(user, await api.addServer());
  await user.ok.post('/auth/sign-out');
  assert.equal(await line.closed, 4401);
  await assert.rejects(connect(user), /401/);
});
