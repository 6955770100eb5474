import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { synthesizeCafe } from './cafe';
import { synthesizeClick } from './click';
import { LETTER_PHONEMES, synthesizeLetter } from './letters';
import { normalizeLoudness } from './loudness';
import { synthesizePinkNoise, synthesizeWhiteNoise } from './noise';
import { synthesizeRain } from './rain';
import { createRandom } from './random';
import { SAMPLE_RATE_HZ, type Clip } from './signal';
import { getSoundPath, writeWav } from './wav';

const LOOP_LOUDNESS_LUFS = -24;
const LETTER_LOUDNESS_LUFS = -18;

const LOOPS = [
  { soundName: 'white', seed: 1, synthesizeLoop: synthesizeWhiteNoise },
  { soundName: 'pink', seed: 2, synthesizeLoop: synthesizePinkNoise },
  { soundName: 'rain', seed: 3, synthesizeLoop: synthesizeRain },
  { soundName: 'cafe', seed: 5, synthesizeLoop: synthesizeCafe },
];

function writeSound(soundName: string, clip: Clip): void {
  const filePath = getSoundPath(soundName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeWav(filePath, clip);
  console.log(`Wrote ${path.relative(process.cwd(), filePath)}`);
}

for (const { soundName, seed, synthesizeLoop } of LOOPS) {
  const clip = { samples: synthesizeLoop(createRandom(seed)), sampleRateHz: SAMPLE_RATE_HZ };
  writeSound(soundName, normalizeLoudness(clip, LOOP_LOUDNESS_LUFS));
}

writeSound('click', { samples: synthesizeClick(), sampleRateHz: SAMPLE_RATE_HZ });

for (const [letter, phonemes] of Object.entries(LETTER_PHONEMES)) {
  const clip = synthesizeLetter(letter, phonemes);
  writeSound(`letters/${letter}`, normalizeLoudness(clip, LETTER_LOUDNESS_LUFS));
}
