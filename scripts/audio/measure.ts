/** Prints the measurements that docs/sound.md reports. */
import { LETTER_PHONEMES } from './letters';
import { measureLoudnessLufs } from './loudness';
import {
  measureKurtosis,
  measureLoopPointLevelDb,
  measureLoopStepPercentile,
  measureOnsetMs,
  measurePeakDbfs,
  measureSlopeDbPerOctave,
  measureSyllabicModulation,
} from './metrics';
import type { Clip } from './signal';
import { readSound } from './wav';

function printTable(soundNames: string[], metrics: Record<string, (clip: Clip) => number>): void {
  const rows = soundNames.map((soundName) => {
    const clip = readSound(soundName);
    const cells = Object.entries(metrics).map(([name, measure]) => [
      name,
      Number(measure(clip).toFixed(3)),
    ]);
    return { soundName, ...Object.fromEntries(cells) };
  });
  console.table(rows);
}

printTable(['white', 'pink', 'rain', 'cafe'], {
  loudnessLufs: measureLoudnessLufs,
  peakDbfs: measurePeakDbfs,
  slopeDbPerOctave: measureSlopeDbPerOctave,
  kurtosis: measureKurtosis,
  syllabicModulation: measureSyllabicModulation,
  loopStepPercentile: measureLoopStepPercentile,
  loopPointLevelDb: measureLoopPointLevelDb,
});

printTable(['click', ...Object.keys(LETTER_PHONEMES).map((letter) => `letters/${letter}`)], {
  loudnessLufs: measureLoudnessLufs,
  peakDbfs: measurePeakDbfs,
  onsetMs: measureOnsetMs,
  durationMs: ({ samples, sampleRateHz }) => (1000 * samples.length) / sampleRateHz,
});
