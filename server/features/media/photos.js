import { PHOTO_SIDES } from '@hopward/common/photos';
import sharp from 'sharp';
import { found, invalid } from '../../lib/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp', 'gif'];
const MAX_PIXELS = 110e6;

/** Upright JPEGs in both sizes. sharp drops the metadata, GPS included. */
async function resize(bytes) {
  const image = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  if (!FORMATS.includes((await image.metadata()).format)) throw new Error('Not a photo');
  return Promise.all(
    [PHOTO_SIDES.large, PHOTO_SIDES.small].map((side) =>
      image
        .clone()
        .resize(side, side, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 80 })
        .toBuffer(),
    ),
  );
}

/** Stores a photo and gives `{ id, url }`. A private one is not served at that URL, and no public record takes it. */
export async function storePhoto({ db, clock }, { userId, bytes, isPrivate = false }) {
  const [large, small] = await resize(bytes).catch(() => {
    throw invalid({
      file: {
        en: 'Not a JPEG, PNG, WebP or GIF photo of up to 110 megapixels',
        zh: '仅支持 1.1 亿像素以内的 JPEG、PNG、WebP 或 GIF 图片',
      },
    });
  });
  const { id } = found(
    await db.one(
      `insert into media (user_id, is_private, large, small, created_at)
       select id, $2, $3, $4, $5 from users where id = $1 and not deleted for share returning id`,
      [userId, isPrivate, large, small, clock.now()],
    ),
  );
  return { id, url: `/media/${id}` };
}

export async function readPhoto(db, id, { size, isPrivate = false }) {
  const photo = await db.one(
    `select ${size === 'small' ? 'small' : 'large'} as bytes from media where id = $1 and is_private = $2`,
    [id, isPrivate],
  );
  return photo?.bytes;
}

/** Refuses a record unless each field given (a URL, a list of them, or nothing) holds only our public photos. */
export async function checkPhotos(db, fields) {
  for (const [field, urls] of Object.entries(fields)) {
    const ids = [urls ?? []].flat().map((url) => url.slice('/media/'.length));
    if (ids.length === 0) continue;
    const { known } = await db.one(
      'select count(*) as known from unnest($1::uuid[]) as given (id) join media using (id) where not is_private',
      [ids],
    );
    if (known < ids.length) throw invalid({ [field]: { en: 'Upload the photo first', zh: '请先上传照片' } });
  }
}
