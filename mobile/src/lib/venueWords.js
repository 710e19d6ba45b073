import { findCity } from '@hopward/common/cities';
import { roundDistance } from '@hopward/common/distance';
import { chinaMinute, DAY_MINUTES, dayOfMinute, stateAt, timeOfDay, weekdayOf } from '@hopward/common/hours/schedule';
import { i18n } from '../i18n';
import { writeDay } from './dates';

const { t } = i18n;

export function writeDistance(metres) {
  const { value, unit } = roundDistance(metres);
  return `${value} ${t(`venue.units.${unit}`)}`;
}

/** The address with its city, in Chinese where the city is known, for a driver or a ride-hailing app. */
export function fullAddress({ city, address }, separator = ' ') {
  const name = findCity(city)?.zh ?? city;
  const place = city.includes(name) ? city : name;
  return address?.includes(`${name}市`) ? address : [place, address].filter(Boolean).join(separator);
}

/** "18:00" today, "Tue 18:00" within the week, and the date beyond that. */
function writeChange(date, daysAhead) {
  const minute = chinaMinute(date);
  if (daysAhead === 0) return timeOfDay(minute);
  return `${daysAhead < 7 ? t(`venue.weekdays.${weekdayOf(dayOfMinute(minute))}`) : writeDay(date)} ${timeOfDay(minute)}`;
}

/** The opening line, as `{ text, tone }`. `walk` is the minutes it takes to get there, when that is known. */
export function openingLine(hours, now, walk) {
  const { state, changesAt } = stateAt(hours, now);
  const line = (key, tone, values) => ({ text: t(`venue.opening.${key}`, values), tone });
  if (state === 'unknown') return line('unknown', 'soft');
  if (!changesAt) return state === 'open' ? line('always', 'hop') : line('closed', 'soft');

  const change = chinaMinute(changesAt);
  const minutes = change - chinaMinute(now);
  const daysAhead = dayOfMinute(change) - dayOfMinute(chinaMinute(now));
  if (state === 'closed') return line('opens', 'soft', { time: writeChange(changesAt, daysAhead) });
  if (walk && minutes <= walk) return line('tooLate', 'danger');
  if (minutes <= 60) return line('closing', 'amberText', { minutes });
  if (daysAhead === 1 && change % DAY_MINUTES === 0) return line('until', 'hop', { time: '24:00' });
  if (daysAhead === 1 && minutes < DAY_MINUTES) return line('untilNextDay', 'hop', { time: timeOfDay(change) });
  return line('until', 'hop', { time: writeChange(changesAt, daysAhead) });
}
