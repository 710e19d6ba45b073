import { chinaDay, fromChinaLocal } from '@hopward/common/chinaTime';
import { openChat } from '@hopward/server/features/chat/chats.js';
import { sendMessage } from '@hopward/server/features/chat/messages.js';
import { follow } from '@hopward/server/features/people/people.js';
import { addComment } from '@hopward/server/features/posts/comments.js';
import { joinMeetup } from '@hopward/server/features/posts/meetups.js';
import { reportPost } from '@hopward/server/features/posts/moderation.js';
import { createPost, likePost } from '@hopward/server/features/posts/posts.js';
import { addDays } from 'date-fns/addDays';

const RECIPE = {
  style: '燕麦世涛',
  batchSizeL: 20,
  originalGravity: 1.058,
  finalGravity: 1.016,
  malts: '淡色艾尔麦芽 4 kg\n燕麦片 500 g\n巧克力麦芽 300 g\n烘烤大麦 250 g',
  hops: '东肯特金牌 55 g，煮沸 60 分钟',
  yeast: '英式艾尔酵母 1 包',
  steps: '68 °C 糖化 60 分钟，煮沸 60 分钟。\n18 °C 发酵两周，装瓶后再等三周。',
};

const POSTS = [
  { topic: 'general', title: '低价出售会员卡，加我私聊', body: '数量有限，先到先得。', reports: 3 },
  {
    topic: 'homebrewing',
    title: '第一锅有股青苹果味，还能救吗？',
    body: '发酵第五天就装瓶了，温度大概 24 度。',
    replies: [
      '是乙醛，装瓶太早了。常温再放三周，酵母会收掉一部分。',
      '下次等比重连续三天不变再装瓶，不然有炸瓶的风险。',
    ],
  },
  {
    topic: 'find_friends',
    title: 'New in Shanghai, and fond of dark beer',
    body: 'My Chinese is good enough to order and not much more. Happy to swap language practice for a round.',
    replies: ['Come on Saturday, we speak a bit of both.'],
  },
  {
    topic: 'recipe',
    title: '冬天喝的燕麦世涛，20 升',
    body: '酿了四次才定下来的版本，口感很滑。',
    recipe: RECIPE,
    replies: ['燕麦先进烤箱烤十分钟，会多一点饼干香。'],
  },
  {
    topic: 'general',
    title: '配火锅到底该喝什么？',
    body: '试过 IPA，越喝越辣。',
    replies: ['苦味会放大辣味，换小麦试试。', 'Cold pilsner, and plenty of it.'],
  },
  {
    topic: 'meetup',
    title: '四个人分一瓶过桶世涛',
    body: '存了两年，一个人喝不完。',
    inDays: 3,
    meetupPlace: '上海 云麦路 · 小桌',
    capacity: 4,
    joiners: 3,
    replies: ['还有位置的话算我一个。'],
  },
  {
    topic: 'meetup',
    title: '沿河走三家 Three bars on foot',
    body: '每家一杯，十一点前结束，赶得上末班地铁。One glass at each, done in time for the last metro.',
    inDays: 5,
    meetupPlace: '上海 青禾站 2 号口',
    capacity: 8,
    joiners: 2,
  },
];

export async function addDemoCommunity(given, { random, now, people, drinker }) {
  // A conversation has to happen in order.
  let time = +addDays(now, -4);
  const parts = { ...given, clock: { now: () => new Date((time += random.between(1, 3) * 3_600_000)) } };

  for (const [i, { replies = [], joiners = 0, reports = 0, inDays, ...post }] of POSTS.entries()) {
    const others = random.some(people.toSpliced(i, 1), 6);
    if (inDays) post.meetupAt = new Date(fromChinaLocal(`${chinaDay(addDays(now, inDays))}T19:30`));
    const { id } = await createPost(parts, people[i], post);
    for (const [n, text] of replies.entries()) await addComment(parts, id, { id: others.at(-1 - n) }, { text });
    for (const userId of others.slice(0, random.whole(1, 6))) await likePost(parts.db, id, userId, true);
    for (const userId of others.slice(0, joiners)) await joinMeetup(parts, id, { id: userId });
    for (const userId of others.slice(0, reports))
      await reportPost(parts.db, userId, { targetType: 'post', targetId: id, reason: 'Spam or advertising' });
  }

  const [friend] = people;
  for (const id of people.slice(0, 2)) await follow(parts, id, drinker, true);
  await follow(parts, drinker, friend, true);
  const { id: chatId } = await openChat(parts.db, drinker, friend);
  for (const [i, text] of ['今晚出来喝一杯？', '可以，十点以后。哪家还开着？', '我先到，找到了发你。'].entries()) {
    await sendMessage(parts, { id: i % 2 ? drinker : friend }, { chatId, text });
  }
}
