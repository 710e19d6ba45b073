// A venue's hours are null when unknown, or `{ week, dates? }`. `week` holds seven lists of periods, Monday first, and
// each of `dates` is `{ from, to, periods }`. A period is `[start, end)` in minutes after its day's midnight.
import { CHINA_OFFSET_MINUTES } from '../chinaTime.js';

export const DAY_MINUTES = 1440;

const LOOK_AHEAD_DAYS = 400;

/** Minutes since 1970-01-01 00:00 on China's clocks. */
export const chinaMinute = (date) => Math.floor(date / 60_000) + CHINA_OFFSET_MINUTES;

const dateOfMinute = (minute) => new Date((minute - CHINA_OFFSET_MINUTES) * 60_000);

export const dayOfMinute = (minute) => Math.floor(minute / DAY_MINUTES);

/** 0 for Monday. */
export const weekdayOf = (day) => (((day + 3) % 7) + 7) % 7;

export function periodsOn(hours, day) {
  if (hours.dates) {
    const date = new Date(day * 86_400_000).toISOString().slice(0, 10);
    // Not findLast: this also runs in the map's WebView, which may be years old.
    const exception = hours.dates.filter(({ from, to }) => from <= date && date <= to).pop();
    if (exception) return exception.periods;
  }
  return hours.week[weekdayOf(day)];
}

export function isOpenAt(hours, minute) {
  if (!hours) return false;
  const today = dayOfMinute(minute);
  return [today, today - 1].some((day) => {
    const time = minute - day * DAY_MINUTES;
    return periodsOn(hours, day).some(([start, end]) => start <= time && time < end);
  });
}

/** In order, with periods that touch or overlap joined. */
export function joinPeriods(periods) {
  const joined = [];
  for (const [start, end] of [...periods].sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else joined.push([start, end]);
  }
  return joined;
}

/** `{ state, changesAt }`: open, closed or unknown, and the Date when that ends, or null if it does not. */
export function stateAt(hours, date) {
  if (!hours) return { state: 'unknown', changesAt: null };
  const now = chinaMinute(date);
  const today = dayOfMinute(now);
  const lastDay = today + (hours.dates ? LOOK_AHEAD_DAYS : 8);
  const periods = [];
  for (let day = today - 1; day <= lastDay; day++) {
    periods.push(...periodsOn(hours, day).map((period) => period.map((time) => day * DAY_MINUTES + time)));
  }
  const [start, end] = joinPeriods(periods).find((period) => period[1] > now) ?? [];
  if (start === undefined) return { state: 'closed', changesAt: null };
  if (start > now) return { state: 'closed', changesAt: dateOfMinute(start) };
  return { state: 'open', changesAt: dayOfMinute(end) > lastDay ? null : dateOfMinute(end) };
}

const twoDigits = (value) => String(value).padStart(2, '0');

export const timeOfDay = (minute) => `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

/** "11:00–14:00, 18:00–02:00". `nextDay` goes before an end that is past midnight. */
export const writePeriods = (periods, nextDay = '') =>
  periods
    .map(([start, end]) => {
      const until = end === DAY_MINUTES ? '24:00' : timeOfDay(end);
      return `${timeOfDay(start)}–${end > DAY_MINUTES ? nextDay : ''}${until}`;
    })
    .join(', ');
