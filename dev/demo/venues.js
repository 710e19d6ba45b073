import { findCity } from '@hopward/common/cities';
import { VENUE_ASPECTS, venueFacts } from '@hopward/common/schemas/venue';
import { importStreets } from '@hopward/server/features/streets/streets.js';
import { addVenues, storedFacts } from '@hopward/server/features/venues/facts.js';
import { saveVenueReview } from '@hopward/server/features/venues/reviews.js';
import { VENUE_KINDS, VENUE_NAMES } from './names.js';
import { createSketch } from './sketch.js';

const VENUES_IN = { 上海: 104, 北京: 26, 成都: 20 };
const AREA_CODES = { 上海: '021', 北京: '010', 成都: '028' };

const HOURS = {
  bar: [
    '周一至周日 18:00-次日02:00',
    'Su-Th 17:00-01:00; Fr,Sa 17:00-03:00',
    '每天 19:00-凌晨4:00',
    'Tue-Sun 4pm-midnight',
    'Daily 2pm-2am',
    '周一至周五 17:00-23:30；周末 13:00-次日01:00',
    'Mo-Su 12:00-01:30',
    '',
  ],
  restaurant_bar: [
    'Mo-Su 11:30-14:00,17:00-23:30',
    '每天 11:00-24:00',
    'Daily 10am-11pm',
    '每天 16:30-次日03:00，周一休息',
  ],
  shop: ['Mo-Su 10:00-22:00', '每天 13:00-23:30', '24小时营业', 'Mo-Su 08:00-24:00'],
};

const REMARKS = [
  '二十个酒头，每周都换。老板会先让你尝一口再点。',
  '周五晚上人很多，吧台位要早点去。',
  '露台很舒服，夏天来一杯酸啤正好。',
  '八点前第二杯半价，薯条分量很大。',
  '门脸很小，走过了两次才找到。里面别有洞天。',
  '音乐有点吵，不过酒保很懂酒。',
  'Short list, all of it fresh. The pilsner is poured slowly and properly.',
  'Still serving food at half past midnight, which saved the evening.',
  'Good fridge of local cans. Only six stools, so be ready to stand.',
  'Quiz on Wednesdays. Staff were happy to explain the menu in English.',
  '',
];

export async function addDemoVenues(parts, { random, people }) {
  const everyName = Object.entries(VENUE_KINDS).flatMap(([type, kinds]) =>
    kinds.flatMap(([zhKind, enKind]) =>
      VENUE_NAMES.map(([zh, en]) => ({ type, name: zh + zhKind, nameEn: `${en} ${enKind}` })),
    ),
  );
  const names = random.some(everyName, everyName.length);
  const venues = [];

  for (const [city, count] of Object.entries(VENUES_IN)) {
    const sketch = createSketch(findCity(city), random);
    await importStreets(parts.db, sketch.geojson, {
      name: city,
      datum: 'wgs84',
      credit: 'Sketch, not real streets · 示意图',
    });
    const mall = sketch.door(2);
    for (let i = 0; i < count; i++) {
      const named = names.pop();
      const door =
        i < 3 ? { ...mall, address: `${mall.address} 麦田广场${i + 1}楼` } : sketch.door(i % 4 === 0 ? 13 : 5.5);
      // No local number starts with 0, so none of these can ring.
      const phone = random.chance(0.8) ? `${AREA_CODES[city]} 0000 ${random.whole(1000, 9999)}` : null;
      venues.push(
        storedFacts(
          venueFacts.parse({ ...named, ...door, city, phone, hours: random.pick(HOURS[named.type]) }),
          'wgs84',
        ),
      );
    }
  }

  const added = await addVenues(parts.db, venues);
  for (const { id } of added) {
    const standard = random.whole(3, 4);
    for (const userId of random.some(people, random.whole(0, 3))) {
      const scores = Object.fromEntries(VENUE_ASPECTS.map((aspect) => [aspect, random.whole(standard, 5)]));
      await saveVenueReview(parts, id, userId, { ...scores, text: random.pick(REMARKS), photoUrls: [] });
    }
  }
  return added.map(({ id }) => id);
}
