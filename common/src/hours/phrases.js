// Joins words into phrases: `when` (days or dates), `open` (periods), `off` and `stop`.
import { DAY_MINUTES } from './schedule.js';
import { HoursError, splitWords } from './words.js';

const hours = (count) => count * 60;

const HALF_DAY = hours(12);

/** From one clock reading to the next time a 12-hour clock shows the other. */
const gapOnTwelveHours = (from, to) => (((to - from) % HALF_DAY) + HALF_DAY) % HALF_DAY || HALF_DAY;

/** "5-11pm" and "下午5点-11点": one side says which half of the day, and the other follows from it. Null when in doubt. */
function onOneClock(first, last, { dialect, twelveHour }) {
  const [start, end] = [first.minutes, last.minutes];
  if (first.eitherHalf && last.eitherHalf && (twelveHour || (first.bare && last.bare))) return null;
  if (twelveHour && first.eitherHalf && last.saysHalf) {
    const likely = (end - gapOnTwelveHours(start, end) + DAY_MINUTES) % DAY_MINUTES;
    return likely >= hours(6) && likely < hours(20) ? [likely, end] : null;
  }
  if (first.eitherHalf && start < hours(6)) return null;
  if (first.saysHalf && last.eitherHalf && !last.nextDay) {
    const length = gapOnTwelveHours(start, end);
    return length >= hours(2) ? [start, start + length] : null;
  }
  // "5pm-12pm" is far more often a slip than a night that ends at noon.
  const endsNextMorning = end < start && end > hours(8) && !last.nextDay;
  return endsNextMorning && (dialect !== 'osm' || first.saysHalf) ? null : [start, end];
}

function period(first, last, part, style) {
  const [start, end] = onOneClock(first, last, style) ?? [];
  if (start === undefined)
    throw new HoursError(
      part,
      'morning or evening is unclear; write it like 17:00-23:00',
      '分不清上午还是晚上，请写成 17:00-23:00',
    );
  if (first.nextDay || start > DAY_MINUTES || (last.nextDay && end >= DAY_MINUTES)) {
    throw new HoursError(
      part,
      'a period starts on its own day and ends by the next',
      '时段须从当天开始，最晚到次日结束',
    );
  }
  return [start, last.nextDay || end <= start ? end + DAY_MINUTES : end];
}

function range(first, last, part, style) {
  if (first.kind === 'time' && last?.kind === 'time') {
    return { kind: 'open', periods: [period(first, last, part, style)] };
  }
  if (first.kind === 'date' && last?.kind === 'date' && first.iso <= last.iso) {
    return { kind: 'when', dates: { from: first.iso, to: last.iso } };
  }
  if (first.days?.length === 1 && last?.days?.length === 1) {
    const length = ((last.days[0] - first.days[0] + 7) % 7) + 1;
    return { kind: 'when', days: Array.from({ length }, (_, i) => (first.days[0] + i) % 7) };
  }
  throw new HoursError(part, 'it needs a start and then an end', '需要先写开始，再写结束');
}

function single(word, part) {
  switch (word.kind) {
    case 'days':
      return { kind: 'when', days: word.days };
    case 'date':
      return { kind: 'when', dates: { from: word.iso, to: word.iso } };
    case 'dates':
      return range(...word.ends, part);
    case 'holidays':
      return { kind: 'when', holidays: true };
    case 'allDay':
      return { kind: 'open', periods: [[0, DAY_MINUTES]] };
    case 'time':
    case 'to':
      return range(word, undefined, part);
    default:
      return { kind: word.kind };
  }
}

/** Each phrase is `{ kind, items, text }`: a run of days and dates, or of periods, however they were joined. */
export function splitPhrases(text, style) {
  const words = splitWords(text);
  const phrases = [];
  for (let i = 0; i < words.length; i++) {
    const first = words[i];
    if (first.kind === 'and') continue;
    // The dash of "Monday - Closed" joins nothing.
    const isRange =
      words[i + 1]?.kind === 'to' && !(first.kind === 'days' && ['time', 'off', 'allDay'].includes(words[i + 2]?.kind));
    if (first.kind === 'to' && phrases.at(-1)?.kind === 'when' && words[i + 1]?.kind !== 'days') continue;
    if (isRange) i += 2;
    const part = text.slice(first.from, words[i]?.to);
    const item = isRange ? range(first, words[i], part, style) : single(first, part);
    if (phrases.at(-1)?.kind !== item.kind) phrases.push({ kind: item.kind, items: [], from: first.from });
    const phrase = phrases.at(-1);
    phrase.items.push(item);
    phrase.text = text.slice(phrase.from, words[i].to);
  }
  return phrases;
}
