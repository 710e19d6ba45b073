import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import * as strings from '../src/i18n/strings';

const root = dirname(require.resolve('../src/App'));
const source = readdirSync(root, { recursive: true })
  .filter((path) => path.endsWith('.js') && !/generated|^i18n/.test(path))
  .map((path) => readFileSync(join(root, path), 'utf8'))
  .join('\n');

const flatten = (table, prefix = '') =>
  Object.entries(table).flatMap(([key, entry]) =>
    Array.isArray(entry) ? [[prefix + key, entry]] : flatten(entry, `${prefix}${key}.`),
  );

const entries = flatten(strings);
const keys = entries.map(([key]) => key.replace(/_(zero|one|other)$/, ''));

// A whole key, or the start of one that is finished at run time.
const used = [...source.matchAll(new RegExp(`['\`]((?:${Object.keys(strings).join('|')})(?:\\.\\w+)+)`, 'g'))].map(
  ([, key]) => key,
);
const covers = (start, key) => key === start || key.startsWith(`${start}.`);

test('every string that the app asks for exists, and every string is asked for', () => {
  expect(used.filter((start) => !keys.some((key) => covers(start, key)))).toEqual([]);
  expect(keys.filter((key) => !used.some((start) => covers(start, key)))).toEqual([]);
});

test('every string is in Chinese too, with the same blanks to fill', () => {
  const blanks = (text) =>
    text
      ?.match(/{{\w+}}/g)
      ?.sort()
      .join();
  // Chinese has no singular.
  expect(entries.filter(([key, [en, zh]]) => !key.endsWith('_one') && (!zh || blanks(en) !== blanks(zh)))).toEqual([]);
});
