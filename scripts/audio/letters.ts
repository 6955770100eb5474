import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { applyFades, convertDbToGain, getEnvelope, getPeak, type Clip } from './signal';
import { readWav } from './wav';

/** The expected pronunciation of each letter name, in flite's phone set. */
export const LETTER_PHONEMES = {
  c: 's iy',
  h: 'ey ch',
  k: 'k ey',
  l: 'eh l',
  o: 'ow',
  q: 'k y uw',
  r: 'aa r',
  y: 'w ay',
};

/** flite's default rate shortens an isolated vowel to as little as 135 ms. */
const DURATION_STRETCH = 1.2;
const PRE_EMPHASIS_COEFFICIENT = 0.7;
const FRAME_SEC = 0.005;
/** Frames below this level, relative to the maximum frame RMS, are silence. */
const SILENCE_THRESHOLD_DB = -36;

/** Boosts consonants relative to the fundamental, which a phone's speaker cannot reproduce. */
function applyPreEmphasis({ samples, sampleRateHz }: Clip): Clip {
  return {
    samples: samples.map(
      (sample, index) => sample - PRE_EMPHASIS_COEFFICIENT * (samples[index - 1] ?? 0),
    ),
    sampleRateHz,
  };
}

/** Removes leading and trailing silence, except for the frames that the fades occupy. */
function trimSilence({ samples, sampleRateHz }: Clip): Clip {
  const frameSize = Math.round(FRAME_SEC * sampleRateHz);
  const envelope = getEnvelope(samples, frameSize);
  const threshold = getPeak(envelope) * convertDbToGain(SILENCE_THRESHOLD_DB);
  const isAudibleByFrame = Array.from(envelope, (rms) => rms >= threshold);
  const startIndex = Math.max(0, isAudibleByFrame.indexOf(true) - 1) * frameSize;
  const endIndex = (isAudibleByFrame.lastIndexOf(true) + 4) * frameSize;
  return {
    samples: applyFades(samples.subarray(startIndex, endIndex), frameSize, 3 * frameSize),
    sampleRateHz,
  };
}

/** Runs flite's `slt` voice. Throws if its phonemes differ from `expectedPhonemes`. */
export function synthesizeLetter(letter: string, expectedPhonemes: string): Clip {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'clearmere-letter-'));
  try {
    const outputPath = path.join(temporaryDirectory, 'letter.wav');
    const voiceArguments = ['-voice', 'slt', '--setf', `duration_stretch=${DURATION_STRETCH}`];
    const phonemes = execFileSync(
      'flite',
      [...voiceArguments, '-ps', '-t', letter.toUpperCase(), '-o', outputPath],
      { encoding: 'utf8' },
    ).trim();
    if (phonemes !== `pau ${expectedPhonemes} pau`) {
      throw new Error(
        `flite output for "${letter}" is "${phonemes}"; expected "${expectedPhonemes}"`,
      );
    }
    return trimSilence(applyPreEmphasis(readWav(outputPath)));
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
