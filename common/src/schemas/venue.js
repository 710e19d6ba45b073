import { z } from 'zod';
import { DATUMS, positionProblem } from '../datum.js';
import { integer, number, optional, photoUrls, text } from '../fields.js';
import { HoursError, parseHours } from '../hours/parse.js';
import { reject, says } from '../validation.js';
import { reviewOf } from './review.js';

export const VENUE_TYPES = ['bar', 'restaurant_bar', 'shop'];
export const VENUE_ASPECTS = ['service', 'environment', 'events', 'range', 'perks'];
export const DEFAULT_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 50;

/** Venues are numbered: UUIDs alone would outweigh the rest of a city's pins. */
export const venueId = integer({ min: 1, max: 2 ** 31 - 1 });

export const venueReview = reviewOf(VENUE_ASPECTS);

const typedHours = text({ max: 500 }).transform((typed, context) => {
  try {
    return { typed, parsed: parseHours(typed) };
  } catch (error) {
    if (!(error instanceof HoursError)) throw error;
    return reject(context, error.message, error.zh);
  }
});

// Either may be up to 180, so that a swapped pair gets as far as the message that says so.
const degrees = number({ min: -180, max: 180 });

export const venueFacts = z
  .object({
    name: text({ max: 120 }),
    nameEn: optional(text({ max: 120 })),
    type: z.enum(VENUE_TYPES),
    address: optional(text({ max: 300 })),
    city: text({ max: 60 }),
    phone: optional(text({ max: 60 }).transform((typed) => typed.normalize('NFKC'))),
    lat: degrees,
    lng: degrees,
    hours: optional(typedHours),
  })
  .superRefine((position, context) => {
    const problem = positionProblem(position);
    if (problem) context.addIssue({ code: 'custom', ...says(...problem, 'lat') });
  });

export const venueForm = venueFacts.safeExtend({ datum: z.enum(DATUMS), photoUrls: photoUrls(12) });
