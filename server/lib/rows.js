import { found } from './refusal.js';

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Inserts a row or, given an `id`, updates that one, and gives its id. The keys of `values` must come from a schema. */
export async function saveRow(db, table, id, values) {
  const columns = Object.keys(values).map(snakeCase);
  const places = columns.map((_, i) => `$${i + 1}`);
  const saved = id
    ? await db.one(`update ${table} set (${columns}) = row(${places}) where id = $${columns.length + 1} returning id`, [
        ...Object.values(values),
        id,
      ])
    : await db.one(`insert into ${table} (${columns}) values (${places}) returning id`, Object.values(values));
  return found(saved).id;
}
