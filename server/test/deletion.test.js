import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ON_DELETION } from '../features/accounts/deletion.js';
import { tally, times, upload } from './support/caller.js';
import { addPhoto, addPost, addProduct, addTasting, beerScores, picture, shopper } from './support/records.js';
import { connect } from './support/socket.js';
import { serverFor } from './support/suite.js';

const api = await serverFor();
const { guest, operator, db } = api;

test('deletion knows about every column that points to a user', async () => {
  const { columns } = await db.one(
    `select array(select conrelid::regclass || '.' || attname from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
                  where confrelid = 'users'::regclass
                  union select table_name || '.user_id' from information_schema.columns where table_schema = 'public' and column_name = 'user_id') as columns`,
  );
  assert.deepEqual(Object.keys(ON_DELETION).sort(), columns.sort());
});

test('a deleted account leaves its reviews and posts, and nothing anywhere that says whose they were', async () => {
  const user = await shopper(api, { email: 'leaving@example.com', nickname: 'Leaver' });
  const [avatarUrl, shown] = [await addPhoto(user), await addPhoto(user)];
  await user.ok.patch('/me', { avatarUrl });
  const tasting = await addTasting(api);
  await user.ok.post(`/tastings/${tasting.id}/applications`, { addressId: user.addressId });
  await user.ok.post(`/beers/${tasting.beerId}/reviews`, beerScores(4));
  await user.ok.post('/beers', { barcode: '96385074', name: 'Private', brewery: 'Private' });
  const post = await addPost(user, { photoUrls: [shown] });
  const product = await addProduct(operator);
  const [paid] = [(await user.order(product)).body, await user.order(product, 4)];
  await user.ok.post(`/orders/${paid.id}/pay`);
  const { id: chatId } = await user.ok.post('/chats', { userId: operator.id });
  const { url: imageUrl } = await user.ok.post(`/chats/${chatId}/media`, upload(await picture().toBuffer(), 'a.jpg'));
  const line = await connect(user);
  for (const content of [{ text: 'Private' }, { imageUrl }]) {
    line.send({ chatId, ...content });
    await line.next('message.ack');
  }

  await user.ok.delete('/me');
  assert.deepEqual([(await user.get('/me')).status, await line.closed], [401, 4401]);
  assert.equal((await guest.ok.get(`/posts/${post.id}`)).author.deleted, true);
  assert.equal((await guest.ok.get(`/beers/${tasting.beerId}/reviews`)).items[0].author.nickname, 'Deleted user');
  assert.deepEqual(
    await Promise.all([shown, avatarUrl, imageUrl].map(async (url) => (await guest.get(url)).status)),
    [200, 404, 404],
  );
  assert.equal((await guest.ok.get(`/products/${product.id}`)).stock, 9);

  assert.equal((await operator.ok.patch(`/admin/orders/${paid.id}`, { status: 'shipped' })).address.name, '李梅');
  await operator.ok.patch(`/admin/orders/${paid.id}`, { status: 'delivered' });
  for (const { tablename } of await db.rows("select tablename from pg_tables where schemaname = 'public'")) {
    assert.doesNotMatch(
      JSON.stringify(await db.rows(`table ${tablename}`)),
      /leaving@|Leaver|李梅|13800138000|云麦路|"private"/i,
      tablename,
    );
  }
});

test('people who liked the same posts can all leave at once', async () => {
  const posts = await Promise.all(times(8, () => addPost(operator)));
  const leavers = await Promise.all(times(8, () => api.signIn()));
  for (const leaver of leavers) {
    for (const { id } of posts.reverse()) await leaver.ok.put(`/posts/${id}/like`);
  }
  assert.deepEqual(await tally(leavers.map((leaver) => leaver.delete('/me'))), { 204: 8 });
  assert.equal((await guest.ok.get(`/posts/${posts[0].id}`)).likes, 0);
});
