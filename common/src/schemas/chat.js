import { z } from 'zod';
import { id, optional, text } from '../fields.js';
import { says } from '../validation.js';

/** How many contacts one request may match. */
export const CONTACTS_AT_ONCE = 2000;

export const messageText = z.object({ text: text({ max: 2000 }) });

export const messageSend = z
  .object({
    type: z.literal('message.send'),
    id: optional(id),
    chatId: id,
    text: optional(messageText.shape.text),
    imageUrl: optional(text({ max: 500 })),
  })
  .refine(
    (message) => !message.text !== !message.imageUrl,
    says('Send either text or an image', '请发送文字或图片', 'text'),
  );
