import { timingSafeEqual } from 'node:crypto';
import { id } from '@hopward/common/fields';
import { found, invalid } from '../../lib/refusal.js';
import { keyedHash } from '../accounts/hashes.js';
import { readPhoto, storePhoto } from '../media/photos.js';
import { readChat } from './chats.js';

const HOUR_S = 3600;

const signatureOf = (settings, mediaId, expires) => keyedHash(settings, `chat photo ${mediaId} ${expires}`);

/** A URL that works for one to two hours. It stays the same within the hour, so phones can cache the photo. */
export function signedUrl({ settings, clock }, mediaId) {
  const expires = (Math.floor(clock.now() / 1000 / HOUR_S) + 2) * HOUR_S;
  return `/chat-media/${mediaId}?expires=${expires}&signature=${signatureOf(settings, mediaId, expires)}`;
}

export async function readSignedPhoto({ db, settings, clock }, mediaId, { expires, signature, size }) {
  const [given, right] = [String(signature), signatureOf(settings, mediaId, expires)].map((text) => Buffer.from(text));
  found(given.length === right.length && timingSafeEqual(given, right) && expires * 1000 > clock.now());
  return found(await readPhoto(db, mediaId, { size, isPrivate: true }));
}

export async function storeChatPhoto(parts, chatId, userId, bytes) {
  await readChat(parts.db, chatId, userId);
  const photo = await storePhoto(parts, { userId, bytes, isPrivate: true });
  await parts.db.run('insert into chat_photos values ($1, $2)', [photo.id, chatId]);
  return signedUrl(parts, photo.id);
}

/** The id of the photo at this URL, provided that this user uploaded it for this chat. */
export async function chatPhotoId(db, url, chatId, userId) {
  const mediaId = id.safeParse(/^\/chat-media\/([^?]+)/.exec(url)?.[1]).data;
  const photo = await db.one(
    'select id from chat_photos join media on id = media_id where id = $1 and chat_id = $2 and user_id = $3',
    [mediaId, chatId, userId],
  );
  if (!photo) throw invalid({ imageUrl: { en: 'Upload the photo to this chat first', zh: '请先上传照片' } });
  return photo.id;
}
