import { z } from 'zod';
import { readBarcode } from '../barcode.js';
import { number, optional, optionalPhoto, position, text } from '../fields.js';
import { reject } from '../validation.js';
import { reviewOf } from './review.js';

export const BEER_ASPECTS = ['colour', 'aroma', 'flavour', 'mouthfeel', 'overall'];

export const beerReview = reviewOf(BEER_ASPECTS);

export const barcode = text({ max: 60 }).transform(
  (typed, context) => readBarcode(typed) ?? reject(context, 'Not a valid barcode', '条码无效'),
);

/** A list, or codes typed with commas between them. */
const barcodes = z
  .preprocess(
    (value) => (typeof value === 'string' ? value.split(/[,;|/，；、\n]/).filter((code) => code.trim()) : value),
    z.array(barcode).max(20),
  )
  .transform((codes) => [...new Set(codes)].sort())
  .default([]);

export const abv = z.preprocess(
  (value) => (typeof value === 'string' ? value.replace(/[%％]\s*(vol|abv)?\s*$/i, '') : value),
  number({ min: 0, max: 70 }).transform((value) => Math.round(value * 100) / 100),
);

const name = text({ max: 120 });

export const beerSuggestion = z.object({ barcode, name, brewery: name, photoUrl: optionalPhoto });

export const beerFacts = z.object({
  name,
  brewery: name,
  style: optional(text({ max: 80 })),
  abv: optional(abv),
  ibu: optional(number({ min: 0, max: 3000 }).transform(Math.round)),
  barcodes,
  description: optional(text({ max: 5000 })),
});

export const beerForm = beerFacts.extend({ photoUrl: optionalPhoto });

export const breweryForm = z.object({
  name,
  country: optional(text({ max: 80 })),
  city: optional(text({ max: 80 })),
  lat: optional(position.shape.lat),
  lng: optional(position.shape.lng),
  externalId: optional(text({ max: 100 })),
});
