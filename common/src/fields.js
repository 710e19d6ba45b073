// The zod building blocks of every schema. They take values as people type them, so forms and routes share them.
import { z } from 'zod';
import { reject, says } from './validation.js';

/** Counts code points, as PostgreSQL does. */
export const lengthOf = (value) => [...value].length;

/** Turns full-width forms into plain ones and drops spaces. */
export const narrow = (value) =>
  value
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/\s/g, '');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const text = ({ min = 1, max }) =>
  z.string().transform((typed, context) => {
    const value = typed.trim();
    const length = lengthOf(value);
    if (UNSTORABLE.test(value)) reject(context, 'Contains a character that cannot be stored', '含有无法保存的字符');
    else if (length === 0) reject(context, 'Required', '此项必填');
    else if (length < min) reject(context, `At least ${min} characters`, `至少 ${min} 个字`);
    else if (length > max) reject(context, `At most ${max} characters`, `最多 ${max} 个字`);
    return value;
  });

const isBlank = (value) => value === undefined || (typeof value === 'string' && value.trim() === '');

/** Missing, null and blank all become null. */
export const optional = (schema) =>
  z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);

/** Missing, null and blank all become the default. */
export const orElse = (schema, fallback) => optional(schema).transform((value) => value ?? fallback);

function readNumber(value) {
  if (typeof value !== 'string') return value;
  const plain = narrow(value).replace('。', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : value;
}

const between = (min, max) =>
  z
    .number()
    .refine(
      (value) => value >= min && value <= max,
      says(`Must be from ${min} to ${max}`, `须在 ${min} 到 ${max} 之间`),
    );

export const number = ({ min, max }) => z.preprocess(readNumber, between(min, max));

export const integer = ({ min, max }) =>
  z.preprocess(readNumber, between(min, max).refine(Number.isInteger, says('Must be a whole number', '须为整数')));

export const position = z.object({ lat: number({ min: -90, max: 90 }), lng: number({ min: -180, max: 180 }) });

export const id = z.guid().toLowerCase();

/** A boolean, also as a query string spells it. */
export const flag = z.union([z.boolean(), z.stringbool()]);

const isStorableYear = (value) => /^(19|2\d)/.test(value);

export const instant = z
  .union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })])
  .refine(isStorableYear)
  .transform((value) => new Date(value));

export const day = z.iso.date().refine(isStorableYear);

export const score = z.preprocess(
  readNumber,
  z.custom((value) => [1, 2, 3, 4, 5].includes(value), says('Choose 1 to 5', '请选择 1 到 5 分')),
);

export const photoUrl = z
  .string()
  .refine(
    (value) => value.startsWith('/media/') && id.safeParse(value.slice(7)).success,
    says('Upload the photo first', '请先上传照片'),
  );

export const photoUrls = (max) => orElse(z.array(photoUrl).max(max), []);

export const optionalPhoto = photoUrl.nullable().default(null);
