import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { HoursError, parseHours } from '../src/hours/parse.js';
import { chinaMinute, isOpenAt, joinPeriods, stateAt, writePeriods } from '../src/hours/schedule.js';
import { cases } from './cases.js';

describe('state at a time', () => {
  for (const { about, hours, at, state, changesAt, refused } of cases('hours')) {
    test(about, () => {
      if (refused) return assert.throws(() => parseHours(hours), HoursError);
      assert.deepEqual(stateAt(parseHours(hours), new Date(at)), {
        state,
        changesAt: changesAt && new Date(changesAt),
      });
    });
  }
});

const SPELLINGS = {
  'Mo-Su 18:00-02:00': [
    'Daily 6pm-2am',
    '6 PM – 2 AM daily',
    'Open every day from 6 p.m. till 2 a.m.',
    'Mon-Sun 6-2am',
    '18:00-26:00',
    '18.00-02.00',
    'Mo-Su,PH 18:00-02:00',
    '营业时间：18:00-凌晨2:00',
    '每天 晚上6点到凌晨两点',
    '每日18:00至翌日02:00',
    '18:00-次日凌晨2点',
    '18:00-02:00（次日）',
    '18:00-02:00(+1)',
    '周一至周日\n18:00-02:00',
    '星期一到星期天 下午6点-2点',
    '全年无休 18:00~02:00',
    '18:00-02:00次日',
    '每天 18:00-(次日)02:00 节假日不休',
    '晚上6点到半夜2点',
    'Mon - Sun - 6p-2a',
    'Mo-Su 18:00-02:00; PH 18:00-02:00',
  ],
  'Tu-Su 17:00-24:00': [
    'Tue–Sun 5pm–midnight',
    'Tuesday to Sunday: 5pm - 12am, closed Mondays',
    'Closed Mon, Tue-Sun 5pm-12am',
    '5pm-12am, closed on Monday',
    '5pm-12am Tue-Sun',
    '17:00-24:00（周一店休）',
    '周二至日 17:00-00:00',
    '週二至週日 下午5點至晚上12點',
    '周一休息，周二至周日 17:00-次日00:00',
    'Closed Mondays; 5pm-12am',
    '周一休息 17:00-24:00',
    '周一休息，每天 17:00-24:00',
    'Daily except Monday 5pm-12am',
    '17:00-24:00（周一除外）',
    'Monday - Closed; Tue-Sun 17:00-24:00',
  ],
  'Mo-Fr 11:30-14:00,17:00-23:00; Sa,Su 12:00-23:00': [
    'Weekdays 11:30-2pm & 5-11pm; weekends noon-11pm',
    '工作日 11点半-14点，17:00-23:00 周末 中午12点-23:00',
    '周一至周五\n11:30-14:00\n17:00-23:00\n周六日\n12:00-23:00',
    'Mo-Su 17:00-23:00, Mo-Fr 11:30-14:00, Sa-Su 12:00-17:00',
  ],
  'Su-Th 17:00-23:00; Fr,Sa 12:00-16:00': ['Daily 5pm-11pm, Fri & Sat 12pm-4pm'],
  '': ['暂无', 'N/A', '-'],
  '24/7; 2027-02-05 - 2027-02-12 off': [
    '全天；2027年2月5日-2月12日 休息',
    '全天，2027年2月5日至12日休息',
    '24/7; 2027 Feb 05-12 off',
  ],
  '24/7': ['Open 24 hours', '全天', '00:00-24:00', '00:00-00:00', '7x24小时'],
};

describe('hours as people write them', () => {
  for (const [plain, spellings] of Object.entries(SPELLINGS)) {
    test(plain, () => {
      for (const spelling of spellings) assert.deepEqual(parseHours(spelling), parseHours(plain), spelling);
    });
  }
});

test('what is unclear is refused, with the part that failed', () => {
  const refusals = {
    'Mo-Fr 18:00-23:00; ask the owner': 'ask the owner',
    'Mon-Fri 5-11': '5-11',
    'Daily 11:00-midnight': '11:00-midnight',
    'Daily 5pm-12pm': '5pm-12pm',
    '7点半-2点': '7点半-2点',
    '5pm-2am Wed-Sat, Sun closed': '5pm-2am',
    '休息日 10:00-22:00': '休息日 10:00-22:00',
    'Mon-Fri 9:00-5:00': '9:00-5:00',
    'Mo-Su 18:00-23:00; PH off': 'PH',
    'Mo-Fr 18:00+': '18:00',
    'Mo-Fr 10:00-14:00; 17:00-22:00': '17:00-22:00',
    'Mo-Su 18:00-02:00; 2027-02-30 off': '2027-02-30',
    'Mo-Fr 18:00-23:00; Sa': 'Sa',
    周一休息: '周一休息',
  };
  for (const [text, part] of Object.entries(refusals)) {
    assert.throws(
      () => parseHours(text),
      (error) => error instanceof HoursError && error.message.includes(`"${part}"`),
      text,
    );
  }
});

const quarterHours = (min, max) => fc.integer({ min, max }).map((quarters) => quarters * 15);
const period = fc.tuple(quarterHours(0, 95), quarterHours(1, 60)).map(([start, length]) => [start, start + length]);
const day = fc
  .array(period, { maxLength: 2 })
  .map(joinPeriods)
  .filter((periods) => periods.every(([start, end]) => end - start < 1440));
const week = fc.array(day, { minLength: 7, maxLength: 7 }).filter((days) => days.flat().length > 0);

test('a week that is written out reads back the same', () => {
  const names = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
  const property = fc.property(week, (days) => {
    const text = days.map((periods, i) => `${names[i]} ${writePeriods(periods) || 'off'}`).join('; ');
    assert.deepEqual(parseHours(text), { week: days });
  });
  fc.assert(property, { seed: 2310 });
});

test("the server's filter and the phone's wording agree, up to the minute of the change", () => {
  const moment = fc.date({ min: new Date('2027-01-01'), max: new Date('2028-01-01'), noInvalidDate: true });
  const property = fc.property(week, moment, (days, at) => {
    const hours = { week: days };
    const { state, changesAt } = stateAt(hours, at);
    for (let minute = chinaMinute(at); minute < chinaMinute(changesAt); minute++) {
      assert.equal(isOpenAt(hours, minute), state === 'open');
    }
    assert.equal(isOpenAt(hours, chinaMinute(changesAt)), state !== 'open');
  });
  fc.assert(property, { seed: 2310 });
});

test('any jumble of words is read or refused, and never crashes', () => {
  const word = fc.constantFrom(
    'Mo',
    'Fri',
    '周六',
    '日',
    '-',
    ',',
    ';',
    'off',
    '18:00',
    '2am',
    '5',
    '次日',
    '24/7',
    'PH',
    '2027-02-05',
    '十十点',
    '(',
  );
  const property = fc.property(fc.array(word, { minLength: 1, maxLength: 8 }), (words) => {
    try {
      assert.ok(
        (parseHours(words.join(' '))?.week ?? [])
          .flat()
          .every(([start, end]) => start >= 0 && start < end && end <= 2880),
      );
    } catch (error) {
      if (!(error instanceof HoursError)) throw error;
    }
  });
  fc.assert(property, { seed: 2310, numRuns: 3000 });
});
