import { productForm } from '@hopward/common/schemas/shop';
import { postPoints } from '@hopward/server/features/points/ledger.js';
import { saveAddress } from '@hopward/server/features/shop/addresses.js';
import { saveProduct } from '@hopward/server/features/shop/products.js';
import { apply } from '@hopward/server/features/tastings/applications.js';
import { saveTasting } from '@hopward/server/features/tastings/tastings.js';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';

const REASONS = [
  '喝过这家的每一款，想认真写一篇。',
  'I brew stouts at home and would like to compare notes.',
  '还没试过帝国世涛。',
];

export async function addDemoShop({ db }, { random, now, beers, people, drinker, member }) {
  const from = (...countries) => beers.filter(({ country }) => countries.includes(country));
  const of = (beer, size) => ({
    title: `${beer.name} ${size}`,
    beerId: beer.id,
    description: beer.description,
    stock: random.whole(6, 80),
  });
  const rare = from('United States').find(({ style }) => style === 'Imperial Stout');
  const products = [
    { store: 'points', title: '寻麦郁金香杯 Tulip glass', pointsCost: 300, stock: 20, limitPerUser: 1 },
    ...random
      .some(from('Belgium', 'Germany'), 9)
      .map((beer) => ({ ...of(beer, '330 ml'), store: 'import', priceFen: random.whole(22, 48) * 100 })),
    ...[...random.some(from('中国'), 3), beers[0]].map((beer) => ({
      ...of(beer, '330 ml'),
      store: 'points',
      pointsCost: random.whole(5, 15) * 10,
    })),
    ...from('United States')
      .slice(0, 3)
      .map((beer) => ({ ...of(beer, '4 × 473 ml'), store: 'members', priceFen: 16_800 })),
    { ...of(rare, 'barrel-aged, 500 ml'), store: 'members', priceFen: 23_800, stock: 8, limitPerUser: 2 },
  ];
  for (const product of products) await saveProduct(db, null, productForm.parse(product));

  const addressOf = (userId) =>
    saveAddress(db, null, userId, {
      name: '麦小麦',
      phone: '+8613800138000',
      region: '上海市 静安区',
      line: `云麦路${random.whole(1, 400)}号`,
    });
  for (const userId of [drinker, member]) {
    await addressOf(userId);
    await postPoints(db, { userId, delta: 120, reason: 'admin', at: now });
  }

  const parts = { db, clock: { now: () => now } };
  const [applyStart, applyEnd, reviewDeadline] = [-3, 14, 35].map((days) => startOfHour(addDays(now, days)));
  const { id } = await saveTasting(parts, null, {
    title: '冬季试饮：帝国世涛',
    beerId: rare.id,
    slots: 2,
    applyStart,
    applyEnd,
    reviewDeadline,
  });
  for (const [i, reason] of REASONS.entries())
    await apply(parts, id, people[i], { reason, addressId: (await addressOf(people[i])).id });
}
