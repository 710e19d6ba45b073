import { paginate } from '../../lib/paging.js';
import { found } from '../../lib/refusal.js';
import { authorOf } from '../accounts/users.js';
import { checkNotBlocked } from '../people/blocks.js';
import { checkSomeoneElse } from '../people/people.js';

const UNREAD = `(select count(*) from messages
  where chat_id = m.chat_id and seq > greatest(m.read_seq, last.seq - 100) and seq <= last.seq and user_id <> m.user_id)`;

/** A chat as one of its two members sees it. For anyone else there is no such chat. */
export const readChat = async (db, id, userId) =>
  found(
    await db.one(
      `select chat_id as id, ${authorOf('m.other_id')} as other from chat_members m where chat_id = $1 and user_id = $2`,
      [id, userId],
    ),
  );

export const openChat = (db, userId, otherId) =>
  db.transaction(async (tx) => {
    await checkSomeoneElse(tx, otherId, userId);
    await checkNotBlocked(tx, otherId, userId);
    await tx.run('select pg_advisory_xact_lock(hashtext($1))', [[userId, otherId].sort().join()]);
    const { chatId } =
      (await tx.one('select chat_id from chat_members where user_id = $1 and other_id = $2', [userId, otherId])) ??
      (await tx.one(
        `with chat as (insert into chats default values returning id)
         insert into chat_members select id, a, b from chat, (values ($1::uuid, $2::uuid), ($2, $1)) pair (a, b) returning chat_id`,
        [userId, otherId],
      ));
    return readChat(tx, chatId, userId);
  });

/** The chats that have messages, the latest first. An unread count stops at 100. */
export const chatsOf = (db, userId, page) =>
  paginate(
    db,
    {
      sql: `select m.chat_id as id, ${authorOf('m.other_id')} as other, ${UNREAD} as unread, last.text as last_text, last.created_at as last_at
            from chat_members m, lateral (select seq, text, created_at from messages where chat_id = m.chat_id order by seq desc limit 1) last
            where m.user_id = $1`,
      values: [userId],
      keys: { last_at: 'timestamptz', id: 'uuid' },
    },
    page,
  );

export const markRead = async (db, id, userId, seq) =>
  found(
    await db.run(
      'update chat_members set read_seq = greatest(read_seq, least($3, (select last_seq from chats where id = $1))) where chat_id = $1 and user_id = $2',
      [id, userId, seq],
    ),
  );
