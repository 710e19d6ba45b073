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
