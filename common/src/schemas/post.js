import { z } from 'zod';
import { id, instant, integer, number, optional, orElse, photoUrls, text } from '../fields.js';
import { says } from '../validation.js';

export const TOPICS = ['meetup', 'find_friends', 'homebrewing', 'recipe', 'general'];
export const POST_PHOTOS = 9;

const gravity = number({ min: 0.98, max: 1.2 });

const recipe = z
  .object({
    style: text({ max: 80 }),
    batchSizeL: number({ min: 0.5, max: 10_000 }),
    originalGravity: gravity,
    finalGravity: gravity,
    malts: text({ max: 1000 }),
    hops: text({ max: 1000 }),
    yeast: text({ max: 200 }),
    steps: text({ max: 3000 }),
  })
  .refine(
    (brew) => brew.finalGravity < brew.originalGravity,
    says('Must be below the original gravity', '须低于初始比重', 'finalGravity'),
  );

// With an id of the sender's choosing, sending again after a lost reply stores nothing new.
const ownId = id.optional();

const plain = z.object({
  id: ownId,
  topic: z.enum(TOPICS).default('general'),
  title: text({ max: 60 }),
  body: orElse(text({ max: 5000 }), ''),
  photoUrls: photoUrls(POST_PHOTOS),
});

const BY_TOPIC = new Map([
  ['recipe', plain.extend({ recipe })],
  [
    'meetup',
    plain.extend({ meetupAt: instant, meetupPlace: text({ max: 120 }), capacity: integer({ min: 2, max: 500 }) }),
  ],
]);

/** The schema of a post on this topic. */
export const postOn = (topic) => BY_TOPIC.get(topic) ?? plain;

export const comment = z.object({ id: ownId, text: text({ max: 500 }) });

export const report = z.object({
  targetType: z.literal('post').default('post'),
  targetId: id,
  reason: optional(text({ max: 300 })),
});
