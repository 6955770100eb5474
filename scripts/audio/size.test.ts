import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { SOUND_DIRECTORY } from './wav';

const fileNames = readdirSync(SOUND_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (fileName) => fileName.endsWith('.wav'),
);

describe('sound directory', () => {
  it('contains 13 WAV files', () => {
    expect(fileNames).toHaveLength(13);
  });

  it('totals less than 4,000,000 bytes', () => {
    const byteCount = fileNames.reduce(
      (sum, fileName) => sum + statSync(path.join(SOUND_DIRECTORY, fileName)).size,
      0,
    );
    expect(byteCount).toBeLessThan(4_000_000);
  });
});
