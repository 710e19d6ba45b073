// Splits typed opening hours into words: days, dates, times and what stands between them.

export class HoursError extends Error {
  constructor(part, en, zh) {
    super(`Cannot read "${part}": ${en}`);
    this.zh = `无法识别“${part}”：${zh}`;
  }
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const MONTHS = 'jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec';
const CHINESE_DAYS = { 一: 0, 二: 1, 三: 2, 四: 3, 五: 4, 六: 5, 日: 6, 天: 6, 七: 6 };

function chineseNumber(word) {
  if (/^\d+$/.test(word)) return Number(word);
  const digit = (character) => '零一二三四五六七八九'.indexOf(character.replace(/[两兩]/, '二'));
  const [tens, units] = word.split('十');
  return units === undefined ? digit(tens) : (tens ? digit(tens) : 1) * 10 + (units ? digit(units) : 0);
}

function date(text, year, monthText, day) {
  const month = Number(monthText) || MONTHS.split('|').indexOf(monthText) + 1;
  const iso = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!new Date(Date.UTC(year, month - 1, day)).toISOString().startsWith(iso)) {
    throw new HoursError(text, 'there is no such date', '没有这个日期');
  }
  return { kind: 'date', iso };
}

const TIME = new RegExp(
  [
    '(?:(次日|翌日|明日|隔日|隔天|第二[天日]|次晨|次|next day)\\)?)?\\s*',
    '(凌晨|清晨|早晨|早上|上午|早|中午|下午|傍晚|晚上|晚间|晚|夜里|夜间|深夜|半夜|午夜)?\\s*',
    '(\\d{1,2}(?!\\d)|[零一二两兩三四五六七八九十]{1,3}(?=[点點时時]))',
    '(?:\\s*[:.]\\s*(\\d{2})(?::00)?(?!\\d)|[点點时時][钟整]?(?:(半)|(\\d{2})(?![点點时時:])分?)?)?',
    '(?:\\s*([ap])(?:\\.?m)?\\b\\.?|\\s*(noon|midnight))?',
    '(\\s*\\((?:次日|翌日|凌晨|next day|\\+1天?)\\)|\\s*\\+1天?(?![\\d:])|\\s*(?:next day|次日(?=[;,]|$)))?',
  ].join(''),
);

/** `half` is 0 before noon, 1 after it and 2 past that evening's midnight; undefined when the words do not say. */
function halfOfDay(chinese, english, hour) {
  if (english) return /^(p|noon)/.test(english) ? 1 : 0;
  if (!chinese) return undefined;
  if (chinese === '中午') return hour === 10 || hour === 11 ? 0 : 1;
  if (/下午|傍晚/.test(chinese)) return 1;
  if (/晚|夜/.test(chinese)) return hour >= 5 && hour < 12 ? 1 : 2;
  return 0;
}

function time([text, dayBefore, partOfDay, hourText, minutes, halfPast, chineseMinutes, meridiem, named, dayAfter]) {
  const hour = chineseNumber(hourText);
  const minute = halfPast ? 30 : Number(minutes ?? chineseMinutes ?? 0);
  if (hour < 0 || minute > 59 || hour * 60 + minute > 48 * 60 || (meridiem === 'a' && hour > 12)) {
    throw new HoursError(text.trim(), 'there is no such time', '没有这个时间');
  }
  const twelveHour = hour >= 1 && hour <= 12;
  const half = twelveHour ? halfOfDay(partOfDay, meridiem ?? named, hour) : undefined;
  return {
    kind: 'time',
    minutes: (half === undefined ? hour : (hour % 12) + half * 12) * 60 + minute,
    saysHalf: half !== undefined,
    // "5" or "5:30" may be either half of the day; "05:30" and "17:30" are on the 24-hour clock.
    eitherHalf: twelveHour && half === undefined && !hourText.startsWith('0'),
    bare: minutes === undefined,
    nextDay: half !== 2 && Boolean(dayBefore ?? dayAfter),
  };
}

/** A range whose end leaves out the year, or the month too. */
const shortRange = (text, year, month, day, lastMonth, lastDay) => ({
  kind: 'dates',
  ends: [date(text, year, month, day), date(text, year, lastMonth ?? month, lastDay)],
});

const days = (...list) => ({ kind: 'days', days: list });

const WORDS = [
  [/[^\S\n]+|[:()【】[\]]|\.(?!\d)/, () => null],
  [/(\d{4})年(\d\d?)月(\d\d?)[日号]?\s*[-~至到]\s*(?:(\d\d?)月)?(\d\d?)[日号]/, (match) => shortRange(...match)],
  [new RegExp(`(\\d{4}) (${MONTHS}) (\\d\\d)-(?:(${MONTHS}) )?(\\d\\d)(?![\\d:])`), (match) => shortRange(...match)],
  [/(\d{4})[-/.年](\d\d?)[-/.月](\d\d?)[日号]?/, (match) => date(...match)],
  [new RegExp(`(\\d{4}) (${MONTHS}) (\\d\\d?)(?![\\d:])`), (match) => date(...match)],
  [
    /24\s*[/x×*]\s*7|(全天\s*|7\s*[x×*]\s*)?24\s*(小[时時]|hours?\b|hrs?\b|h\b)|全天候?|all day/,
    () => ({ kind: 'allDay' }),
  ],
  [/全年[无無]休|含[节節]假日|[节節]假日(不休|[无無]休|照常)/, () => null],
  [/(daily|every ?day),? except|除外/, () => ({ kind: 'off' })],
  [/daily|every ?day|7 days( a week)?|每天|每日|天天|全年|全周/, () => days(...EVERY_DAY)],
  [/weekdays?|工作日|平日/, () => days(0, 1, 2, 3, 4)],
  [/weekends?|[周週]末|双休日/, () => days(5, 6)],
  [/每?(?:[周週]|星期|[礼禮]拜)([一二三四五六日天七])/, ([, day]) => days(CHINESE_DAYS[day])],
  [
    /(mo(n(days?)?)?|tu(e(s(days?)?)?)?|we(d(s|nesdays?)?)?|th(u(rs?(days?)?)?)?|fr(i(days?)?)?|sa(t(urdays?)?)?|su(n(days?)?)?)(?![a-z])/,
    ([word]) => days(['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'].indexOf(word.slice(0, 2))),
  ],
  [/ph\b|(public )?holidays?|(法定)?[节節]假日/, () => ({ kind: 'holidays' })],
  // 休息日 before a time can also mean the weekend, so there it is no word.
  [
    /off\b|closed?\b|[店公]休日?|[闭閉][店馆]|不[营營][业業]|暂停营业|[歇休停][业業]|休息日(?![\s:]*\d{1,2}[:点])|休息(?!日)|休(?!息)/,
    () => ({ kind: 'off' }),
  ],
  [TIME, time],
  [/noon|midday|中午/, () => ({ kind: 'time', minutes: 720, saysHalf: true })],
  [/midnight|午夜/, () => ({ kind: 'time', minutes: 0, saysHalf: true })],
  [/[-‐-―−~〜]+|[至到]|(to|till?|until|through|thru)\b/, () => ({ kind: 'to' })],
  [/[,、&/+和及与]|and\b/, () => ({ kind: 'and' })],
  [/[;。|\n]/, () => ({ kind: 'stop' })],
  [/[营營][业業]([时時][间間])?|[午晚]市|[从逢]|(opening|open|hours|from|on|every)\b/, () => null],
  // The later days of 周一至五 and 周六日.
  [/[一二三四五六日天]/, ([day]) => ({ ...days(CHINESE_DAYS[day]), short: true })],
].map(([pattern, read]) => [new RegExp(`^(?:${pattern.source})`), read]);

/** Each word has its `kind`, and `from` and `to`: where it stands in the text. */
export function splitWords(text) {
  const lower = text.toLowerCase();
  const words = [];
  for (let from = 0; from < lower.length;) {
    const rest = lower.slice(from);
    const [pattern, read] = WORDS.find(([candidate]) => candidate.test(rest)) ?? [];
    const match = pattern?.exec(rest);
    const word = match && read(match);
    if (!match || (word?.short && !words.slice(-2).some(({ kind }) => kind === 'days'))) {
      throw new HoursError(text.slice(from).split(/[;,\n]/)[0], 'it is not a day or a time', '这不是日期或时间');
    }
    const to = from + match[0].length;
    if (word) words.push({ ...word, from, to });
    from = to;
  }
  return words;
}
