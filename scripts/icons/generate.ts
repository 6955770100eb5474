import path from 'node:path';
import sharp from 'sharp';

import { createDocument } from './artwork';
import { ICON_DIRECTORY, ICONS, type Icon } from './icons';

async function writeIcon({ fileName, sizePx, isOpaque, content }: Icon): Promise<void> {
  const filePath = path.join(ICON_DIRECTORY, fileName);
  const image = sharp(Buffer.from(createDocument(content))).resize(sizePx, sizePx);
  await (isOpaque ? image.removeAlpha() : image)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(filePath);
  console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
}

Promise.all(ICONS.map(writeIcon)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
