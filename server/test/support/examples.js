// One request that works for every route. The tests that walk the API, and the benchmark, start from these.
import { randomInt, randomUUID } from 'node:crypto';
import { readBarcode } from '@hopward/common/barcode';
import { addDays } from 'date-fns';
import { keyedHash, sha256 } from '../../features/accounts/hashes.js';
import { times, upload } from './caller.js';
import * as make from './records.js';

const unique = () => randomUUID().slice(0, 8);

function newBarcode() {
  const start = `69${randomInt(1e9, 1e10)}`;
  return times(10, (digit) => start + digit).find(readBarcode);
}

/** Each example makes what it needs and gives `{ as, ids, query, body, file }`. `as` is the `user` unless it says. */
export async function createExamples(api) {
  const { operator, signIn, clock, db, settings } = api;
  const user = await make.shopper(api, { points: 1e6 });
  const [venue, beer, tasting] = [
    await make.addVenue(operator),
    await make.addBeer(operator),
    await make.addTasting(api),
  ];
  const [post, product] = [
    await make.addPost(operator),
    await make.addProduct(operator, { stock: 1e7, beerId: beer.id }),
  ];
  const chat = await user.ok.post('/chats', { userId: operator.id });
  const file = [await make.picture(1600, 1200).toBuffer(), 'a.jpg'];
  const photoUrl = await make.addPhoto(user);
  const chatPhoto = new URL((await user.ok.post(`/chats/${chat.id}/media`, upload(...file))).url, api.url);
  const listId = randomUUID();
  await user.ok.put(`/lists/${listId}`, { name: 'Stouts' });

  const page = { limit: 20, cursor: '' };
  const area = { ...make.SQUARE, radius: 5, type: 'bar,shop', open: 'now', beer: '' };
  const words = { text: 'Good', photoUrls: [photoUrl] };
  const forms = {
    venues: () => ({
      name: 'Cask',
      nameEn: 'Cask',
      type: 'bar',
      city: '上海',
      address: '1',
      phone: '1',
      ...make.SQUARE,
      datum: 'wgs84',
      hours: '24/7',
      photoUrls: [],
    }),
    beers: () => ({
      name: 'Porter',
      brewery: 'Quay',
      style: 'Porter',
      abv: 5,
      ibu: 20,
      barcodes: [newBarcode()],
      description: 'Dark',
      photoUrl,
    }),
    breweries: () => ({ name: unique(), country: '中国', city: '上海', lat: 31, lng: 121, externalId: 'q' }),
    articles: () => ({
      kind: 'news',
      title: 'News',
      body: 'Text',
      coverUrl: photoUrl,
      beerId: beer.id,
      publishDate: '2026-01-01',
    }),
    products: () => ({
      store: 'import',
      title: 'Dubbel',
      description: 'Dark',
      photoUrl,
      beerId: beer.id,
      priceFen: 100,
      pointsCost: 1,
      stock: 1,
      stockChange: 1,
      limitPerUser: null,
      active: true,
    }),
    tastings: () =>
      Object.fromEntries(
        ['title', 'beerId', 'slots', 'applyStart', 'applyEnd', 'reviewDeadline'].map((field) => [
          field,
          tasting[field],
        ]),
      ),
  };
  const newArticle = () => operator.ok.post('/admin/articles', forms.articles());
  const records = {
    venues: venue,
    beers: beer,
    breweries: { id: beer.breweryId },
    articles: await newArticle(),
    products: product,
    tastings: tasting,
  };

  const on =
    ({ id }, rest) =>
    () => ({ ids: [id], ...rest });
  const onNew = (create, rest) => async () => on(await create(), rest)();
  const paged = (query) => () => ({ query: { ...page, ...query } });
  const bare = () => ({});
  const asNewUser = async () => ({ as: await signIn() });
  const newOrder = async () => (await user.order(product)).body;
  const newMeetup = () => make.addMeetup(operator, clock);
  const either = (path, example) => ({ [`PUT ${path}`]: example, [`DELETE ${path}`]: example });
  const review = await operator.ok.post(`/beers/${beer.id}/reviews`, make.beerScores(4));

  const examples = {
    'GET /health': bare,
    'GET /capabilities': bare,
    'POST /auth/code': () => ({ body: { email: `${unique()}@example.com` } }),
    async 'POST /auth/verify'() {
      const body = { email: `${unique()}@example.com`, code: String(randomInt(1e5, 1e6)) };
      const hashes = [body.email, `${body.email} ${body.code}`].map((text) => keyedHash(settings, text));
      await db.run("insert into sign_in_codes values ($1, $2, 0, 0, now(), 'infinity')", hashes);
      return { body };
    },
    'POST /auth/sign-out': asNewUser,
    'GET /me': bare,
    'PATCH /me': () => ({ body: { nickname: 'Mei', avatarUrl: photoUrl, notifications: true, language: 'en' } }),
    'DELETE /me': asNewUser,
    'POST /media': () => ({ file }),
    'GET /media/:id': on({ id: photoUrl.split('/').at(-1) }, { query: { size: 'small' } }),

    'GET /venues': paged(area),
    'GET /venues/pins': () => ({ query: area }),
    'GET /venues/:venueId': on(venue),
    'GET /venues/:venueId/reviews': on(venue, { query: page }),
    'POST /venues/:venueId/reviews': on(venue, { body: { ...make.venueScores(4), ...words } }),
    'PUT /venues/:venueId/taps/:beerId': () => ({ ids: [venue.id, beer.id] }),
    'GET /me/venue-reviews': paged(),
    'GET /streets': bare,

    'GET /beers': paged({ q: 'stout', style: '', abvMin: 4, abvMax: 12 }),
    'POST /beers': () => ({ body: { barcode: newBarcode(), name: 'New', brewery: 'Shed', photoUrl } }),
    'GET /beers/styles': bare,
    'GET /beers/:id': on(beer),
    'GET /beers/:id/venues': on(beer, { query: make.SQUARE }),
    'GET /beers/:id/reviews': on(beer, { query: { ...page, sort: 'liked' } }),
    'POST /beers/:id/reviews': on(beer, { body: { ...make.beerScores(4), ...words } }),
    ...either('/beer-reviews/:id/like', on(review)),
    'GET /me/beer-reviews': paged(),
    'GET /barcodes/:code': () => ({ ids: [newBarcode()] }),
    'GET /discover': bare,
    'GET /articles': paged({ kind: 'news' }),
    'GET /articles/:id': on(records.articles),
    'POST /checkins': asNewUser,
    'GET /me/points': paged(),
    'GET /lists': bare,
    'PUT /lists/:id': on({ id: listId }, { body: { name: 'Stouts' }, isPrivate: true }),
    'PATCH /lists/:id': on({ id: listId }, { body: { name: 'Stouts' }, isPrivate: true }),
    'DELETE /lists/:id': () => ({ ids: [randomUUID()] }),
    ...either('/lists/:id/beers/:beerId', () => ({ ids: [listId, beer.id], isPrivate: true })),
    'PUT /lists/:id/order': on({ id: listId }, { body: { beerIds: [beer.id] }, isPrivate: true }),

    'GET /posts': paged({ topic: 'general', author: '' }),
    'POST /posts': () => ({
      body: {
        topic: 'meetup',
        title: 'Friday',
        body: 'Come',
        photoUrls: [photoUrl],
        meetupAt: addDays(clock.now(), 1),
        meetupPlace: 'Cask',
        capacity: 4,
      },
    }),
    'GET /posts/:id': on(post),
    'DELETE /posts/:id': onNew(() => make.addPost(user), { isPrivate: true }),
    ...either('/posts/:id/like', on(post)),
    'POST /posts/:id/join': onNew(newMeetup),
    'DELETE /posts/:id/join': onNew(newMeetup),
    'GET /posts/:id/comments': on(post, { query: page }),
    'POST /posts/:id/comments': on(post, { body: { text: 'Yes' } }),
    'DELETE /comments/:id': onNew(() => user.ok.post(`/posts/${post.id}/comments`, { text: 'No' }), {
      isPrivate: true,
    }),
    'POST /reports': () => ({ body: { targetType: 'post', targetId: post.id, reason: 'Spam' } }),
    'GET /users/:id': on(operator),
    ...either('/users/:id/follow', on(operator)),
    ...either('/users/:id/block', on(await signIn())),
    'GET /me/people': paged({ circle: 'following' }),
    'POST /contacts/match': async () => ({ as: await signIn(), body: { hashes: times(500, (i) => sha256(`${i}`)) } }),
    'GET /chats': paged(),
    'POST /chats': () => ({ body: { userId: operator.id } }),
    'GET /chats/:id': on(chat, { isPrivate: true }),
    'GET /chats/:id/messages': on(chat, { query: { ...page, after: '' }, isPrivate: true }),
    'PUT /chats/:id/read': on(chat, { body: { seq: 1 }, isPrivate: true }),
    'POST /chats/:id/media': on(chat, { file, isPrivate: true }),
    'GET /chat-media/:id': on(
      { id: chatPhoto.pathname.split('/').at(-1) },
      { query: Object.fromEntries(chatPhoto.searchParams) },
    ),

    'GET /products': paged({ store: 'import' }),
    'GET /products/:id': on(product),
    'GET /cart': bare,
    'PUT /cart/:id': on(product, { body: { qty: 2 } }),
    'DELETE /cart/:id': on(product),
    'GET /addresses': bare,
    'POST /addresses': async () => ({ as: await signIn(), body: { ...make.ADDRESS, isDefault: true } }),
    'GET /addresses/:id': on({ id: user.addressId }, { isPrivate: true }),
    'PUT /addresses/:id': on({ id: user.addressId }, { body: make.ADDRESS, isPrivate: true }),
    'DELETE /addresses/:id': () => make.shopper(api).then((as) => ({ as, ids: [as.addressId], isPrivate: true })),
    'GET /orders': paged(),
    'POST /orders': () => ({
      body: { items: [{ productId: product.id, qty: 1 }], addressId: user.addressId },
      isPrivate: true,
    }),
    'GET /orders/:id': onNew(newOrder, { isPrivate: true }),
    'POST /orders/:id/pay': onNew(newOrder, { isPrivate: true }),
    'POST /orders/:id/cancel': onNew(newOrder, { isPrivate: true }),
    'GET /tastings': paged({ mine: false }),
    'GET /tastings/:id': on(tasting),
    'POST /tastings/:id/applications': () =>
      make.shopper(api).then((as) => ({ as, ids: [tasting.id], body: { reason: 'Please', addressId: as.addressId } })),

    'POST /admin/venues/import': () => ({
      file: ['name,type,city,lat,lng\nA,bar,上海,31,121', 'a.csv'],
      body: { datum: 'wgs84' },
    }),
    'POST /admin/beers/import': () => ({ file: ['name,brewery\nA,B', 'a.csv'], body: { encoding: 'utf-8' } }),
    'GET /admin/venues/export': bare,
    'PATCH /admin/venues/:venueId': on(venue, { body: { retired: false } }),
    'PATCH /admin/beers/:id': on(beer, { body: { status: 'active' } }),
    'DELETE /admin/articles/:id': onNew(newArticle),
    'GET /admin/reports': paged({ queue: 'waiting' }),
    'PATCH /admin/posts/:id': on(post, { body: { status: 'visible' } }),
    'GET /admin/orders': paged({ status: 'paid', q: '' }),
    'PATCH /admin/orders/:id': onNew(async () => user.ok.post(`/orders/${(await newOrder()).id}/pay`), {
      body: { status: 'shipped' },
    }),
    'GET /admin/tastings/:id/applications': on(tasting, { query: page }),
    async 'POST /admin/tastings/:id/winners'() {
      const { id } = await make.addTasting(api);
      await user.ok.post(`/tastings/${id}/applications`, { addressId: user.addressId });
      return { ids: [id], body: { userIds: [user.id] } };
    },
    'GET /admin/users': paged({ q: 'Mei' }),
    'GET /admin/users/:id': on(user),
    'PATCH /admin/users/:id': on(user, { body: { isMember: true } }),
    'GET /admin/users/:id/points': on(user, { query: page }),
    'POST /admin/users/:id/points': on(user, { body: { delta: 5 } }),
  };

  for (const [name, form] of Object.entries(forms)) {
    const one = `/admin/${name}/${name === 'venues' ? ':venueId' : ':id'}`;
    examples[`GET /admin/${name}`] = paged({ q: 'night' });
    examples[`POST /admin/${name}`] = () => ({ body: form() });
    examples[`GET ${one}`] = on(records[name]);
    examples[`PUT ${one}`] = () => on(records[name], { body: form() })();
  }

  function send(route, { as, ids = [], query, body, file: part }) {
    const [method, pattern] = route.split(' ');
    const rest = [...ids];
    const path = `${pattern.replace(/:\w+/g, () => encodeURIComponent(rest.shift()))}?${new URLSearchParams(query)}`;
    return (as ?? (pattern.startsWith('/admin') ? operator : user))[method.toLowerCase()](
      path,
      part ? upload(...part, body) : body,
    );
  }

  return { examples, send, user, venue, beer, post, chat, product };
}
