import { chinaDay } from '@hopward/common/chinaTime';
import { saveArticle } from '@hopward/server/features/articles/articles.js';
import { addDays } from 'date-fns/addDays';

const KNOWLEDGE = {
  'Ale or lager? It comes down to yeast':
    'Ale yeast works warm, at around 18 to 22 °C, finishes in days, and leaves fruity or spicy flavours behind. Lager yeast works at about 10 °C, and the beer then rests in the cold for weeks, which leaves the malt and hops with nothing to hide behind.\n\nNeither word tells you the colour or the strength. A black schwarzbier is a lager, and a straw-pale blonde is an ale.',
  'IBU 高就一定更苦吗？':
    'IBU 衡量的是酒里苦味物质的浓度，不是舌头的感受。麦芽留下的甜味会盖住苦味，所以 60 IBU 的帝国世涛，喝起来可能比 35 IBU 的皮尔森还柔和。\n\n看酒单时，把 IBU 和酒精度放在一起看：同样的 IBU，酒精度越低、酒体越干，通常越显苦。',
  'Read the date before you buy an IPA':
    'Hop aroma fades faster than anything else in beer, and warmth speeds it up. After a few months on a warm shelf, mango and pine turn into something like cardboard and honey.\n\nLook under the can for the day it was filled. Within three months, and kept cold, is a good rule. Strong stouts and many sours are the opposite, and can wait for years.',
  啤酒不是越冰越好:
    '温度太低，香气散不出来，味觉也会变迟钝。拉格和小麦适合 4 到 7 度，IPA 适合 7 到 10 度，世涛和比利时烈性艾尔可以到 12 度左右。\n\n家用冰箱通常在 4 度上下，深色的酒提前一刻钟拿出来就好。记得倒进杯子里，留两指宽的泡沫。',
};

const NEWS = {
  弄堂酒厂的桂花艾尔回来了:
    '这一批用的是去年秋天收的金桂，在发酵结束后才加入，花香比上一批更清楚。\n\n一共四十桶，只在上海的酒头上供应，不装罐。',
  'Six Chengdu taprooms share one winter beer':
    'Each started from the same porter recipe and changed a single ingredient: Sichuan pepper in one, smoked tea in another.\n\nAll six are within a long walk of each other, and each pours a half measure for anyone trying the set.',
  云岭酿造开始试种本地酒花:
    '酒花需要长日照，云南的纬度并不理想。酒厂在试验田里加了补光灯，第一年收了不到三十公斤。\n\n这些酒花会全部用在一款鲜酒花拉格里。',
  'Cinder Pass now ships cold, door to door':
    'The brewery behind the members store has moved to refrigerated containers for the whole journey, so its IPAs arrive tasting as they did in Oregon.\n\nThe barrel-aged stout stays limited to two bottles a member.',
};

// Each is a style, its story's title and text, and the days from today on which it is the pick.
const PICKS = [
  [
    'Hazy IPA',
    'Cloudy on purpose',
    'Oats and wheat give it the haze, and nearly all the hops go in after the boil, so it smells of far more than it bites. The brewer kept the first batch off the menu for a week, sure that something had gone wrong.',
    [0],
  ],
  [
    'Oatmeal Stout',
    '冬夜里的一杯燕麦世涛',
    '燕麦几乎不带来味道，带来的是顺滑的口感。酿酒师原本是咖啡烘焙师，这款酒里却没有一粒咖啡豆，咖啡香全部来自烘烤过的大麦。',
    [1, -3650],
  ],
  [
    'Pilsner',
    'Six weeks for a simple thing',
    'One malt, one hop and six weeks in a cold tank. It ties up the brewery three times as long as an ale, and it is what the staff drink after work.',
    [2, -1],
  ],
];

export async function addDemoArticles({ db }, { now, beers }) {
  const on = (days) => chinaDay(addDays(now, days));
  for (const [kind, articles] of Object.entries({ news: NEWS, knowledge: KNOWLEDGE })) {
    for (const [i, [title, body]] of Object.entries(articles).entries())
      await saveArticle(db, null, { kind, title, body, publishDate: on(-3 * i) });
  }
  for (const [style, title, body, days] of PICKS) {
    const beerId = beers.find((beer) => beer.style === style).id;
    for (const day of days)
      await saveArticle(db, null, { kind: 'daily_pick', title, body, beerId, publishDate: on(day) });
  }
}
