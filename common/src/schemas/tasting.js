import { z } from 'zod';
import { id, instant, integer, orElse, text } from '../fields.js';
import { says } from '../validation.js';

export const MOST_SLOTS = 1000;

export const application = z.object({ reason: orElse(text({ max: 300 }), ''), addressId: id });

export const tastingForm = z
  .object({
    title: text({ max: 120 }),
    beerId: id,
    slots: integer({ min: 1, max: MOST_SLOTS }),
    applyStart: instant,
    applyEnd: instant,
    reviewDeadline: instant,
  })
  .refine(
    ({ applyStart, applyEnd }) => applyStart < applyEnd,
    says('Must be after applications open', '须晚于报名开始时间', 'applyEnd'),
  )
  .refine(
    ({ applyEnd, reviewDeadline }) => applyEnd < reviewDeadline,
    says('Must be after applications close', '须晚于报名截止时间', 'reviewDeadline'),
  );
