import path from 'node:path';
import sharp from 'sharp';

import { ICON_DIRECTORY } from './icons';

/** Returns each pixel that is not fully transparent, with its distance from the centre. */
async function readVisiblePixels(fileName: string) {
  const image = sharp(path.join(ICON_DIRECTORY, fileName)).ensureAlpha().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  const center = (info.width - 1) / 2;
  const pixels = [];
  for (let index = 0; index < info.width * info.height; index++) {
    if (data[4 * index + 3] === 0) continue;
    pixels.push({
      color: data.toString('hex', 4 * index, 4 * index + 3),
      radiusPx: Math.hypot((index % info.width) - center, Math.floor(index / info.width) - center),
    });
  }
  return pixels;
}

describe('icons', () => {
  it.each([
    ['icon.png', 1024, false],
    ['adaptive-icon-background.png', 1024, false],
    ['adaptive-icon-foreground.png', 1024, true],
    ['adaptive-icon-monochrome.png', 1024, true],
    ['notification-icon.png', 96, true],
    ['splash-icon.png', 1024, true],
    ['favicon.png', 48, true],
  ])('stores %s at %i px with hasAlpha %s', async (fileName, sizePx, hasAlpha) => {
    const metadata = await sharp(path.join(ICON_DIRECTORY, fileName)).metadata();
    expect(metadata).toMatchObject({ width: sizePx, height: sizePx, hasAlpha });
  });

  // Android's safe zone is 66/108 of an adaptive layer, and 2/3 of a splash icon.
  it.each([
    ['adaptive-icon-foreground.png', 312],
    ['adaptive-icon-monochrome.png', 312],
    ['splash-icon.png', 341],
  ])('keeps %s within a radius of %i px', async (fileName, safeRadiusPx) => {
    const pixels = await readVisiblePixels(fileName);
    const maxRadiusPx = pixels.reduce((max, { radiusPx }) => Math.max(max, radiusPx), 0);
    expect(maxRadiusPx).toBeGreaterThan(200);
    expect(maxRadiusPx).toBeLessThan(safeRadiusPx);
  });

  it('draws the notification icon in white only', async () => {
    const pixels = await readVisiblePixels('notification-icon.png');
    expect([...new Set(pixels.map(({ color }) => color))]).toEqual(['ffffff']);
  });
});
