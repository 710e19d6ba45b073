import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@hopward/common/photos';
import sharp from 'sharp';
import { upload } from './support/caller.js';
import { picture } from './support/records.js';
import { serverFor } from './support/suite.js';

const { guest, signIn } = await serverFor();
const drinker = await signIn();

test('a photo is turned upright, resized and stripped, whatever it is called', async () => {
  const sideways = await picture(3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  const { url } = await drinker.ok.post('/media', upload(sideways, 'notes.txt'));
  for (const [query, expected] of [
    ['', [800, 1600]],
    ['?size=small', [200, 400]],
  ]) {
    const { width, height, exif } = await sharp(await guest.ok.get(url + query)).metadata();
    assert.deepEqual([width, height, exif], [...expected, undefined]);
  }
});

test('only photos of up to 10 MB are taken, and only from someone signed in', async () => {
  const photo = await picture().toBuffer();
  const status = async (content, caller = drinker) => (await caller.post('/media', upload(content, 'a.jpg'))).status;
  assert.equal(await status('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422);
  assert.equal(await status(Buffer.concat([photo], MAX_PHOTO_BYTES)), 201);
  assert.equal(await status(Buffer.concat([photo], MAX_PHOTO_BYTES + 1)), 413);
  assert.equal(await status(photo, guest), 401);
});

test('a record takes only our own photos', async () => {
  for (const avatarUrl of ['https://example.com/a.jpg', `/media/${randomUUID()}`]) {
    assert.deepEqual((await drinker.patch('/me', { avatarUrl })).body.error.fields, {
      avatarUrl: 'Upload the photo first',
    });
  }
});
