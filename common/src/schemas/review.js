import { z } from 'zod';
import { orElse, photoUrls, score, text } from '../fields.js';

export const REVIEW_LIMITS = { text: 1000, photos: 6 };

/** A review: a score for each aspect, with optional text and photos. */
export const reviewOf = (aspects) =>
  z.object({
    ...Object.fromEntries(aspects.map((aspect) => [aspect, score])),
    text: orElse(text({ max: REVIEW_LIMITS.text }), ''),
    photoUrls: photoUrls(REVIEW_LIMITS.photos),
  });
