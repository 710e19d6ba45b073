// Makes records through the API, as an operator would.
import { addDays } from 'date-fns';
import sharp from 'sharp';
import { upload } from './caller.js';

export const SQUARE = { lat: 31.2323, lng: 121.4692 };

export const addVenue = (operator, facts) =>
  operator.ok.post('/admin/venues', { name: '麦浪', type: 'bar', city: '上海', datum: 'wgs84', ...SQUARE, ...facts });

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#c8831f' } }).jpeg();

export const addPhoto = async (caller) =>
  (await caller.ok.post('/media', upload(await picture().toBuffer(), 'a.jpg'))).url;

export const venueScores = (score) => ({
  service: score,
  environment: score,
  events: score,
  range: score,
  perks: score,
});

export const addBeer = (operator, facts) =>
  operator.ok.post('/admin/beers', { name: 'Night Ferry', brewery: 'Slow Boat', ...facts });

export const beerScores = (score) => ({
  colour: score,
  aroma: score,
  flavour: score,
  mouthfeel: score,
  overall: score,
});

export const addPost = (author, facts) => author.ok.post('/posts', { title: 'Friday?', ...facts });

export const addMeetup = (host, clock) =>
  addPost(host, { topic: 'meetup', meetupAt: addDays(clock.now(), 2), meetupPlace: '麦浪', capacity: 4 });

export const addProduct = (operator, facts) =>
  operator.ok.post('/admin/products', { store: 'import', title: 'Dubbel', priceFen: 3850, stock: 10, ...facts });

export const ADDRESS = { name: '李梅', phone: '138 0013 8000', region: '上海市 静安区', line: '云麦路1号' };

/** Signs in someone who has an address. `order(product, qty)` gives the whole reply. */
export async function shopper(api, traits) {
  const user = await api.signIn(traits);
  const { id: addressId } = await user.ok.post('/addresses', ADDRESS);
  const order = ({ id: productId }, qty = 1, { server = api, key } = {}) =>
    user.on(server).post('/orders', { items: [{ productId, qty }], addressId }, key && { 'Idempotency-Key': key });
  return Object.assign(user, { addressId, order });
}

/** A tasting that is open now, closes in a week, and wants its reviews in three. */
export async function addTasting({ operator, clock }, facts) {
  const [applyStart, applyEnd, reviewDeadline] = [-1, 7, 21].map((days) => addDays(clock.now(), days));
  return operator.ok.post('/admin/tastings', {
    title: 'Winter stout',
    beerId: (await addBeer(operator)).id,
    slots: 2,
    applyStart,
    applyEnd,
    reviewDeadline,
    ...facts,
  });
}
