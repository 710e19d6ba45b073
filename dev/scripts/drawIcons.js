// Draws the app's icons from the mark.
import { fileURLToPath } from 'node:url';
import { PALETTES } from '@hopward/common/palette';
import sharp from 'sharp';

const mark = fileURLToPath(import.meta.resolve('@hopward/common/mark.svg'));
const CLEAR = '#0000';

async function draw(name, side, markSide, background) {
  const input = await sharp(mark, { density: 800 }).resize(markSide).toBuffer();
  const icon = sharp({ create: { width: side, height: side, channels: 4, background } }).composite([{ input }]);
  // The App Store refuses an icon that has an alpha channel.
  await (background === CLEAR ? icon : icon.removeAlpha()).toFile(
    fileURLToPath(new URL(`../../mobile/assets/${name}.png`, import.meta.url)),
  );
}

await draw('icon', 1024, 760, PALETTES.dark.card);
await draw('adaptive-icon', 1024, 560, CLEAR);
await draw('mark', 512, 512, CLEAR);
