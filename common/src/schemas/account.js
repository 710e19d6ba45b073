import { z } from 'zod';
import { integer, narrow, photoUrl, text } from '../fields.js';
import { toE164 } from '../phone.js';
import { reject, says } from '../validation.js';

export const email = text({ max: 254 })
  .transform((typed) => typed.normalize('NFKC').toLowerCase())
  .refine((value) => z.regexes.email.test(value), says('Not a valid e-mail address', '邮箱地址不正确'));

export const phone = text({ max: 40 }).transform(
  (typed, context) => toE164(typed) ?? reject(context, 'Not a valid phone number', '手机号不正确'),
);

const code = text({ max: 40 })
  .transform((typed) => narrow(typed).replaceAll('-', ''))
  .refine((value) => /^\d{6}$/.test(value), says('Enter the 6-digit code', '请输入 6 位验证码'));

export const codeRequest = { email: z.object({ email }), phone: z.object({ phone }) };

export const codeAnswer = { email: z.object({ email, code }), phone: z.object({ phone, code }) };

export const profile = z.object({ nickname: text({ min: 2, max: 20 }), avatarUrl: photoUrl.nullable() });

export const accountChange = profile.extend({ notifications: z.boolean(), language: z.enum(['en', 'zh']) }).partial();

export const pointsAdjustment = z.object({
  delta: integer({ min: -1e6, max: 1e6 }).refine((delta) => delta !== 0, says('Must not be 0', '不能为 0')),
});
