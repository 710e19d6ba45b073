import { onBreach, Refusal } from '../../lib/refusal.js';
import { notify } from '../notifications/notify.js';
import { checkNotBlocked } from '../people/blocks.js';
import { readPost, withPost } from './posts.js';

function checkUpcoming(post, now) {
  if (post.topic !== 'meetup') throw new Refusal(409, 'not_a_meetup', 'This post is not a meetup', '这不是约酒帖');
  if (post.meetupAt <= now) throw new Refusal(409, 'meetup_over', 'This meetup has passed', '活动时间已过');
}

export async function joinMeetup(parts, id, user) {
  const { post, isNew } = await withPost(parts.db, id, user.id, async (tx, locked) => {
    checkUpcoming(locked, parts.clock.now());
    if (await tx.one('select from users where id = $1 and deleted', [locked.userId]))
      throw new Refusal(409, 'host_gone', 'The host has left Hopward', '发起人已注销');
    await checkNotBlocked(tx, locked.userId, user.id);
    const added = await tx
      .run('insert into meetup_places values ($1, $2) on conflict do nothing', [id, user.id])
      .catch(onBreach('within_capacity', new Refusal(409, 'meetup_full', 'This meetup is full', '名额已满')));
    return { post: await readPost(tx, id, user.id), isNew: added > 0 };
  });
  if (isNew)
    await notify(parts, post.userId, {
      en: [`${user.nickname} joined your meetup`, post.title],
      zh: [`${user.nickname} 报名了你的约酒`, post.title],
    });
  return post;
}

export const leaveMeetup = ({ db, clock }, id, userId) =>
  withPost(db, id, userId, async (tx, post) => {
    checkUpcoming(post, clock.now());
    if (post.userId === userId)
      throw new Refusal(
        409,
        'host_stays',
        'The host cannot leave. Delete the post to call it off.',
        '发起人不能退出，如需取消请删除帖子',
      );
    await tx.run('delete from meetup_places where post_id = $1 and user_id = $2', [id, userId]);
    return readPost(tx, id, userId);
  });
