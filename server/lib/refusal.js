import { check } from '@hopward/common/validation';

/** A reply other than success. Thrown anywhere, and sent by middleware/errors.js. */
export class Refusal extends Error {
  constructor(status, code, en, zh, problems) {
    super(en);
    Object.assign(this, { status, code, words: { en, zh }, problems });
  }
}

/** `problems` maps each field to `{ en, zh }`. */
export const invalid = (problems) =>
  new Refusal(422, 'invalid', 'Some fields need correcting', '有些内容需要修改', problems);

export const notFound = () => new Refusal(404, 'not_found', 'Not found', '内容不存在');

/** The record, or a 404. */
export function found(record) {
  if (!record) throw notFound();
  return record;
}

/** The input as the schema reads it, or a 422. */
export function valid(schema, input) {
  const { data, problems } = check(schema, input ?? {});
  if (problems) throw invalid(problems);
  return data;
}

/** An operator's file that cannot be used at all. The console and the commands speak English. */
export const badFile = (cause) => new Refusal(422, 'bad_file', cause, cause);

/** For a query's `catch`: turns the breach of one constraint into a refusal. */
export const onBreach = (constraint, refusal) => (error) => {
  throw error.constraint === constraint ? refusal : error;
};
