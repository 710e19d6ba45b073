import { MAX_PHOTO_BYTES } from '@hopward/common/photos';
import { readPhoto, storePhoto } from '../features/media/photos.js';
import { found } from '../lib/refusal.js';
import { createRouter } from '../lib/router.js';
import { limitPerAddress } from '../middleware/limits.js';
import { signedIn } from '../middleware/session.js';
import { receiveFile } from '../middleware/upload.js';

/** The middleware in front of every photo upload. */
export const receivePhoto = ({ settings }) => [
  signedIn,
  limitPerAddress(settings, 1 / 20),
  receiveFile(MAX_PHOTO_BYTES),
];

export function mediaRoutes(parts) {
  const router = createRouter();

  router.post('/media', receivePhoto(parts), async (req, res) => {
    const { url } = await storePhoto(parts, { userId: req.user.id, bytes: req.file.buffer });
    res.status(201).json({ url });
  });

  router.get('/media/:id', async (req, res) => {
    const bytes = found(await readPhoto(parts.db, req.params.id, { size: req.query.size }));
    res.type('jpeg').set('Cache-Control', 'public, max-age=31536000, immutable').send(bytes);
  });

  return router;
}
