import { day, id, instant, integer, optional, text } from '@hopward/common/fields';
import { z } from 'zod';
import { camelCase } from '../db.js';
import { invalid } from './refusal.js';

export const pageQuery = z.object({
  cursor: optional(z.string().max(2000)),
  limit: integer({ min: 1, max: 200 }).default(20),
});

/** The console's tables: a page, narrowed by what is in the search box. */
export const searchQuery = pageQuery.extend({ q: optional(text({ max: 100 })) });

/** A LIKE pattern that finds the text anywhere, wildcards taken literally. Null stays null. */
export const containing = (words) => words && `%${words.replace(/[\\%_]/g, '\\$&')}%`;

export const writeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** The values that `writeCursor` was given, each checked against its schema. */
export function readCursor(cursor, schemas) {
  try {
    return z.tuple(schemas).parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: { en: 'Not a cursor from this list', zh: '分页参数无效' } });
  }
}

const KEY_TYPES = {
  uuid: id,
  timestamptz: instant,
  date: day,
  integer: z.int32(),
  bigint: z.int(),
  float8: z.number(),
  boolean: z.boolean(),
  text: z.string().refine((value) => !value.includes('\0')),
};

/**
 * One page of a query, as `{ items, next }`, by keyset: a deep page costs what the first does.
 * `sql` has no ORDER BY. `keys` maps the output columns that order it, the last of them unique, to their types.
 */
export async function paginate(db, query, { cursor, limit }) {
  const { sql, values = [], keys = { created_at: 'timestamptz', id: 'uuid' }, direction = 'desc' } = query;
  const columns = Object.keys(keys);
  const types = Object.values(keys);
  const after = cursor
    ? readCursor(
        cursor,
        types.map((type) => KEY_TYPES[type]),
      )
    : [];
  const places = after.map((_, i) => `$${values.length + i + 1}::${types[i]}`);
  const rows = await db.rows(
    `select * from (${sql}) page
     ${cursor ? `where (${columns}) ${direction === 'desc' ? '<' : '>'} (${places})` : ''}
     order by ${columns.map((column) => `${column} ${direction}`)} limit ${limit + 1}`,
    [...values, ...after],
  );
  const items = rows.slice(0, limit);
  const next = rows.length > limit ? writeCursor(columns.map((column) => items.at(-1)[camelCase(column)])) : null;
  return { items, next };
}
