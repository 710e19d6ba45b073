/** Gives a zod check its message in both languages: `.refine(test, says('Too late', '太晚了'))`. */
export const says = (en, zh, path) => ({ params: { en, zh }, ...(path && { path: [path] }) });

/** Fails a zod transform with a message in both languages. */
export function reject(context, en, zh) {
  context.issues.push({ code: 'custom', input: context.value, ...says(en, zh) });
}

const REQUIRED = { en: 'Required', zh: '此项必填' };

function wordsFor(issue) {
  if (issue.params?.en) return issue.params;
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  if (issue.expected === 'number') return { en: 'Must be a number', zh: '须为数字' };
  switch (issue.code) {
    case 'too_small':
      return { en: `At least ${issue.minimum}`, zh: `不能少于 ${issue.minimum}` };
    case 'too_big':
      return { en: `At most ${issue.maximum}`, zh: `不能超过 ${issue.maximum}` };
    case 'invalid_value':
      return { en: `Must be one of: ${issue.values.join(', ')}`, zh: `只能是：${issue.values.join('、')}` };
    default:
      return { en: 'Not valid', zh: '格式不正确' };
  }
}

/** Gives `{ data }`, or `{ problems }`: the first problem of each field, as `{ en, zh }` by its dotted path. */
export function check(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { data: result.data };
  const problems = {};
  for (const issue of result.error.issues) {
    // A bad value in a list is the list's problem: that is the field a form shows.
    const field = issue.path.join('.').replace(/\.\d+$/, '');
    problems[field || 'body'] ??= wordsFor(issue);
  }
  return { problems };
}

export const inLanguage = (problems, language) =>
  Object.fromEntries(Object.entries(problems).map(([field, words]) => [field, words[language]]));
