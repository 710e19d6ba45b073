// A real server with demo data. It is a process of its own because Jest would otherwise transform it for a phone.
import { randomUUID } from 'node:crypto';
import { addDemoData } from '@hopward/dev/demo/index.js';
import { LOGINS } from '@hopward/dev/logins.js';
import { shopper } from '@hopward/server/test/support/records.js';
import { startTestServer } from '@hopward/server/test/support/server.js';

const api = await startTestServer();
process.on('disconnect', api.stop);
await addDemoData(api);

const user = await shopper(api, { email: LOGINS.drinker });
const first = async (path) => (await user.ok.get(path)).items[0];
await user.ok.put(`/lists/${randomUUID()}`, { name: 'Stouts' });
await user.order(await first('/products'));

const collections = { venues: '/venues?lat=31.22&lng=121.46', posts: '/posts?topic=meetup', people: '/me/people' };
for (const name of ['beers', 'articles', 'lists', 'chats', 'products', 'orders', 'addresses', 'tastings'])
  collections[name] = `/${name}`;
const ids = {};
for (const [name, path] of Object.entries(collections)) ids[name] = (await first(path)).id;
await user.ok.put(`/cart/${ids.products}`, { qty: 1 });

process.send({ url: api.url, session: { token: user.token, userId: user.id }, ids });
