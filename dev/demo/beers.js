import { BEER_ASPECTS } from '@hopward/common/schemas/beer';
import { writeBeers } from '@hopward/server/features/beers/catalogue.js';
import { likeReview, saveBeerReview } from '@hopward/server/features/beers/reviews.js';
import { reportTap } from '@hopward/server/features/beers/taps.js';
import { IN_CATALOGUE } from '../barcodes.js';
import { VENUE_NAMES } from './names.js';

// Each is a style in Chinese and English, its usual ABV and IBU, how it tastes, and what a drinker said of it.
export const STYLES = [
  [
    '浑浊IPA',
    'Hazy IPA',
    6.5,
    35,
    'Soft and cloudy, with mango and orange peel and little bitterness.',
    '开罐就是芒果和百香果，趁新鲜喝。',
  ],
  [
    '皮尔森',
    'Pilsner',
    4.8,
    32,
    'Pale and dry, with cracker malt and a grassy finish.',
    'Clean and properly bitter. I ordered a second without thinking.',
  ],
  ['燕麦世涛', 'Oatmeal Stout', 5.8, 30, 'Coffee and cocoa over a silky body.', '像一杯冷萃加了燕麦奶，回温后更香。'],
  ['小麦', 'Wheat', 4.9, 12, 'Banana and clove under a tall white head.', '不苦，带不喝精酿的朋友入门正合适。'],
  [
    '西海岸IPA',
    'West Coast IPA',
    6.9,
    62,
    'Pine and grapefruit, clear and firmly bitter.',
    'Old-school resin. Stands up to hotpot.',
  ],
  [
    '杨梅酸啤',
    'Fruit Sour',
    4.2,
    6,
    'Tart and pink, soured in the kettle and rested on bayberries.',
    '酸得很干净，杨梅味是真的果子味。',
  ],
  ['赛松', 'Saison', 6.2, 25, 'Peppery, lively and bone dry.', 'White pepper and lemon. Very good with dumplings.'],
  [
    '琥珀艾尔',
    'Amber Ale',
    5.4,
    28,
    'Toffee and toast, with just enough hop to balance.',
    '焦糖味明显但不腻，配烧烤很好。',
  ],
  [
    '帝国世涛',
    'Imperial Stout',
    10.5,
    55,
    'Dark chocolate, dried dates and a slow warmth.',
    'One to share. Better after ten minutes in the glass.',
  ],
  ['双料', 'Dubbel', 7.2, 20, 'Raisin and brown sugar, with a dry finish.', '葡萄干和红糖的味道，酒精藏得很深。'],
];

const BREWERIES = [
  ['云岭酿造', '中国', '昆明'],
  ['弄堂酒厂', '中国', '上海'],
  ['锦江麦坊', '中国', '成都'],
  ['鼓楼发酵所', '中国', '北京'],
  ['潮汐精酿', '中国', '厦门'],
  ['Cinder Pass Brewing', 'United States', 'Bend'],
  ['Brouwerij Zeven Bruggen', 'Belgium', 'Ghent'],
  ['Brauhaus Möwenstein', 'Germany', 'Bamberg'],
];

export async function addDemoBeers(parts, { random, people, venues }) {
  const beers = STYLES.flatMap(([zhStyle, style, abv, ibu, description, remark]) =>
    random.some(VENUE_NAMES, 10).map(([zh, en], i) => {
      const [brewery, country, city] = BREWERIES[i % BREWERIES.length];
      const name = country === '中国' ? `${zh}${zhStyle} ${en}` : `${en} ${style}`;
      return {
        name,
        brewery,
        country,
        city,
        style,
        abv: abv + random.whole(-4, 4) / 10,
        ibu: ibu + random.whole(-3, 6),
        description,
        remark,
      };
    }),
  );
  beers[0].barcodes = [IN_CATALOGUE];
  (await writeBeers(parts.db, beers)).forEach((id, i) => (beers[i].id = id));

  for (const beer of beers) {
    for (const [i, userId] of random.some(people, beer.barcodes ? 4 : random.whole(0, 3)).entries()) {
      const scores = Object.fromEntries(BEER_ASPECTS.map((aspect) => [aspect, random.whole(3, 5)]));
      const text = [beer.remark, '会回购。', 'Fresher on tap than from the can.'][i] ?? '';
      const review = await saveBeerReview(parts, beer.id, userId, { ...scores, text, photoUrls: [] });
      if (i === 0) await likeReview(parts.db, review.id, random.pick(people), true);
    }
  }
  for (const venueId of venues) {
    const pouring = [...random.some(beers, random.whole(0, 3)), ...(random.chance(0.1) ? [beers[0]] : [])];
    for (const beer of pouring) await reportTap(parts, venueId, beer.id, random.pick(people));
  }
  return beers;
}
