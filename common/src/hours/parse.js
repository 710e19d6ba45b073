import { splitPhrases } from './phrases.js';
import { joinPeriods } from './schedule.js';
import { EVERY_DAY, HoursError } from './words.js';

export { HoursError };

/** The runs of phrases between stops. Days alone on a line go with the line after. */
function splitClauses(phrases) {
  const clauses = [[]];
  for (const phrase of phrases) {
    const clause = clauses.at(-1);
    if (phrase.kind !== 'stop') clause.push(phrase);
    else if (!(clause.length === 1 && clause[0].kind === 'when')) clauses.push([]);
  }
  return clauses.filter((clause) => clause.length > 0);
}

const noDays = (phrase) => new HoursError(phrase.text, 'say which days this is for', '请写明适用于哪几天');

/** Pairs each `what` (periods, or off) with its `when`, which stands before it or, as in "Closed Mondays", after. */
function pairPhrases(clause) {
  const daysFollow = clause[0].kind !== 'when' && clause.at(-1).kind === 'when';
  // In "5pm-2am Wed-Sat, Sun closed" nothing marks where the days of one rule end and the next one's begin.
  const between = !daysFollow && clause[0].kind === 'open' && clause[1]?.items;
  if (between?.length > 1 && between[0].days?.length > 1) throw noDays(clause[0]);
  const rest = [...clause];
  const takeWhen = () => (rest[0]?.kind === 'when' ? rest.shift() : undefined);
  const pairs = [];
  while (rest.length > 0) {
    let when = daysFollow ? undefined : takeWhen();
    const what = rest.shift();
    if (!what || what.kind === 'when') throw new HoursError((when ?? what).text, 'it has no times', '缺少营业时段');
    if (!when && (daysFollow || what.kind === 'off')) when = takeWhen();
    // "Closed Mon, Tue-Sun 5pm-2am": the last of the days belong to the times after it.
    if (!daysFollow && when?.from > what.from && when.items.length > 1 && rest[0]?.kind === 'open') {
      if (!(when.items.at(-1).days?.length > 2) || /,.*,/.test(when.text)) throw noDays(rest[0]);
      rest.unshift({ ...when, items: when.items.splice(-1) });
    }
    pairs.push({ when, what, afterComma: pairs.length > 0 });
  }
  return pairs;
}

function readRules(text, dialect) {
  const rules = [];
  const twelveHour =
    /\d\s*[ap](\.?m)?\b|noon|night/i.test(text) || (dialect === 'english' && !/(1[3-9]|2\d):/.test(text));
  const pairs = splitClauses(splitPhrases(text, { dialect, twelveHour })).flatMap(pairPhrases);
  for (const { when, what, afterComma } of pairs) {
    const periods = what.items.flatMap((item) => item.periods ?? []);
    const previous = rules.at(-1);
    // After days off alone, as in "Closed Mondays; 5pm-12am", times are for the other days.
    const daysOff = rules.every((rule) => rule.periods.length === 0) && rules.flatMap((rule) => [...rule.days]);
    if (!when && !daysOff) {
      // Listings put each of a day's periods on its own line.
      const continues = periods.length > 0 && previous.periods.length > 0 && (dialect === 'chinese' || !previous.named);
      if (!continues) throw noDays(what);
      previous.periods.push(...periods);
      continue;
    }
    const items = when?.items ?? [{ days: EVERY_DAY.filter((day) => !daysOff.includes(day)) }];
    const days = new Set(items.flatMap((item) => item.days ?? []));
    const holidays = items.some((item) => item.holidays) && days.size < 7 && when.text;
    rules.push({
      days,
      dates: items.flatMap((item) => item.dates ?? []),
      periods,
      afterComma,
      holidays,
      named: Boolean(when),
    });
  }
  return rules;
}

const overlap = (a, b) => a.periods.some(([start, end]) => b.periods.some(([from, to]) => start < to && from < end));

/** The periods left once each rule for a day has replaced, or added to, those before it. */
function settle(rules, dialect) {
  // "周一休息，每天 18:00-02:00": outside OpenStreetMap's syntax, a day off also holds against a wider rule after it.
  const staysOff = (off, i) =>
    off.periods.length === 0 && rules.slice(i + 1).every(({ days }) => days.size > off.days.size);
  if (dialect !== 'osm' && rules.some(staysOff)) return [];
  let standing = [];
  for (const rule of rules) {
    const survives = (earlier) =>
      dialect === 'chinese' ? !overlap(earlier, rule) : dialect === 'osm' && rule.afterComma;
    standing = [...(rule.periods.length > 0 ? standing.filter(survives) : []), rule];
  }
  return joinPeriods(standing.flatMap((rule) => rule.periods));
}

function dialectOf(text) {
  if (/[周週期拜每天点點]|[次作翌]日/.test(text)) return 'chinese';
  return /mon|tue|wed|thu|fri|sat|sun|da(y|ily)|week|noon|night|\d\s*[ap]\.?m/i.test(text) ? 'english' : 'osm';
}

/** Reads hours in OpenStreetMap's syntax, English or Chinese. Unknown gives null; anything unclear throws HoursError. */
export function parseHours(typed) {
  const text = typed.normalize('NFKC').trim();
  if (/^([-—/?]*|n\/a|unknown|暂无|未知|不详|无)$/i.test(text)) return null;
  const dialect = dialectOf(text);
  const rules = readRules(text, dialect);
  const periodsWhere = (applies) => settle(rules.filter(applies), dialect);

  const week = EVERY_DAY.map((day) => periodsWhere((rule) => rule.days.has(day)));
  const dates = rules
    .flatMap((rule) => rule.dates)
    .map(({ from, to }) => ({
      from,
      to,
      periods: periodsWhere((rule) => rule.dates.some((other) => other.from === from && other.to === to)),
    }));

  // Hopward has no calendar of public holidays, so it takes a rule for them only where that changes nothing.
  const { holidays } =
    rules.find((rule) => rule.holidays && week.some((periods) => `${periods}` !== `${joinPeriods(rule.periods)}`)) ??
    {};
  if (holidays)
    throw new HoursError(
      holidays,
      'give public holidays as dates, like 2027-10-01',
      '节假日请写具体日期，如 2027-10-01',
    );

  // "Closed" alone is a venue that is shut for now. "Mo off" alone says nothing of the other days.
  const isShut = rules.length === 1 && !rules[0].named;
  if (!isShut && week.every((periods) => periods.length === 0)) {
    throw new HoursError(text, 'it gives no weekly opening times', '缺少每周的营业时段');
  }
  return dates.length > 0 ? { week, dates } : { week };
}
