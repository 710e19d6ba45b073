import { randomUUID } from 'node:crypto';
import { paginate } from '../../lib/paging.js';
import { found, onBreach, Refusal } from '../../lib/refusal.js';
import { notify } from '../notifications/notify.js';
import { checkNotBlocked } from '../people/blocks.js';
import { readChat } from './chats.js';
import { chatPhotoId, signedUrl } from './photos.js';

const present = (parts, { userId, mediaId, ...message }) => ({
  ...message,
  from: userId,
  imageUrl: mediaId && signedUrl(parts, mediaId),
});

export async function readMessage(parts, id) {
  const row = await parts.db.one('select * from messages where id = $1', [id]);
  return row && present(parts, row);
}

/** Newest first; or, `after` a message (its id or its `seq`), those that followed it, oldest first. */
export async function messagesIn(parts, chatId, userId, { after, ...page }) {
  const { db } = parts;
  await readChat(db, chatId, userId);
  const { seq } =
    typeof after === 'string'
      ? found(await db.one('select seq from messages where id = $1 and chat_id = $2', [after, chatId]))
      : { seq: after ?? 0 };
  const { items, next } = await paginate(
    db,
    {
      sql: 'select * from messages where chat_id = $1 and seq > $2',
      values: [chatId, seq],
      keys: { seq: 'integer' },
      direction: after === null ? 'desc' : 'asc',
    },
    page,
  );
  return { items: items.map((row) => present(parts, row)), next };
}

/** Stores a message, once however often it is sent, and gives it back. */
export async function sendMessage(parts, { id: userId, nickname }, { id, chatId, text, imageUrl }) {
  const { row, recipient } = await parts.db.transaction(async (tx) => {
    const { other } = await readChat(tx, chatId, userId);
    await tx.run('select from chats where id = $1 for no key update', [chatId]);
    const earlier = await tx.one('select * from messages where id = $1 and chat_id = $2 and user_id = $3', [
      id,
      chatId,
      userId,
    ]);
    if (earlier) return { row: earlier };

    if (other.deleted) throw new Refusal(403, 'account_deleted', 'This account has been deleted', '对方账号已注销');
    await checkNotBlocked(tx, userId, other.id);
    const stored = await tx
      .one(
        `with chat as (update chats set last_seq = last_seq + 1 where id = $2 returning last_seq)
         insert into messages select $1, $2, last_seq, $3, $4, $5, $6 from chat returning *`,
        [
          id ?? randomUUID(),
          chatId,
          userId,
          text,
          imageUrl && (await chatPhotoId(tx, imageUrl, chatId, userId)),
          parts.clock.now(),
        ],
      )
      .catch(onBreach('messages_pkey', new Refusal(409, 'id_taken', 'Another message has this id', '消息编号重复')));
    return { row: stored, recipient: other.id };
  });

  if (recipient) {
    await notify(parts, recipient, { en: [nickname, text ?? 'Sent a photo'], zh: [nickname, text ?? '[图片]'] });
  }
  return present(parts, row);
}
