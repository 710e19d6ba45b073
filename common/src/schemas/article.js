import { z } from 'zod';
import { day, id, optional, optionalPhoto, text } from '../fields.js';
import { says } from '../validation.js';

export const ARTICLE_KINDS = ['news', 'knowledge', 'daily_pick'];

export const articleForm = z
  .object({
    kind: z.enum(ARTICLE_KINDS),
    title: text({ max: 120 }),
    body: text({ max: 20_000 }),
    coverUrl: optionalPhoto,
    beerId: optional(id),
    publishDate: day,
  })
  .refine(
    ({ kind, beerId }) => kind !== 'daily_pick' || beerId,
    says('A daily pick needs its beer', '每日推荐需要选择酒款', 'beerId'),
  );
