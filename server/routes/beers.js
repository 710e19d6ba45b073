import { optional, position, text } from '@hopward/common/fields';
import { abv, barcode, beerReview, beerSuggestion } from '@hopward/common/schemas/beer';
import { z } from 'zod';
import { lookUpBarcode, suggestBeer } from '../features/beers/barcodes.js';
import { readBeer } from '../features/beers/beers.js';
import {
  beerReviewsBy,
  likeReview,
  ownBeerReview,
  REVIEW_ORDERS,
  reviewsOfBeer,
  saveBeerReview,
} from '../features/beers/reviews.js';
import { listStyles, searchBeers } from '../features/beers/search.js';
import { venuesServing } from '../features/beers/taps.js';
import { productIdFor } from '../features/shop/products.js';
import { pageQuery, searchQuery } from '../lib/paging.js';
import { valid } from '../lib/refusal.js';
import { createRouter, onAndOff } from '../lib/router.js';
import { signedIn } from '../middleware/session.js';

const beerQuery = searchQuery.extend({
  style: optional(text({ max: 80 })),
  abvMin: optional(abv),
  abvMax: optional(abv),
});
const reviewQuery = pageQuery.extend({ sort: z.enum(Object.keys(REVIEW_ORDERS)).default('newest') });
const scanned = z.object({ code: barcode });

export function beerRoutes(parts) {
  const { db } = parts;
  const router = createRouter();
  const beerOf = (req) => readBeer(db, req.params.id, req.user?.id);

  router.get('/beers', async (req, res) => res.json(await searchBeers(db, req.user?.id, valid(beerQuery, req.query))));

  router.post('/beers', signedIn, async (req, res) => {
    res.status(201).json(await suggestBeer(parts, req.user.id, valid(beerSuggestion, req.body)));
  });

  router.get('/beers/styles', async (req, res) => res.json({ items: await listStyles(db), next: null }));

  router.get('/beers/:id', async (req, res) => {
    const beer = await beerOf(req);
    const myReview = req.user ? await ownBeerReview(db, beer.id, req.user.id) : null;
    res.json({ ...beer, myReview, productId: await productIdFor(db, beer.id, req.user) });
  });

  router.get('/beers/:id/venues', async (req, res) => {
    const near = (req.query.lat ?? req.query.lng) && valid(position, req.query);
    res.json(await venuesServing(db, (await beerOf(req)).id, near));
  });

  router.get('/beers/:id/reviews', async (req, res) => {
    res.json(await reviewsOfBeer(db, (await beerOf(req)).id, req.user?.id, valid(reviewQuery, req.query)));
  });

  router.post('/beers/:id/reviews', signedIn, async (req, res) => {
    res.json(await saveBeerReview(parts, req.params.id, req.user.id, valid(beerReview, req.body)));
  });

  onAndOff(router, '/beer-reviews/:id/like', signedIn, (req, liked) =>
    likeReview(db, req.params.id, req.user.id, liked),
  );

  router.get('/me/beer-reviews', signedIn, async (req, res) =>
    res.json(await beerReviewsBy(db, req.user.id, valid(pageQuery, req.query))),
  );

  router.get('/barcodes/:code', async (req, res) =>
    res.json(await lookUpBarcode(parts, valid(scanned, req.params).code, req.user?.id)),
  );

  return router;
}
