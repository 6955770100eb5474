import { synthesizeImpact, type Mode } from './resonance';
import { applyGain, convertDbToGain, getPeak, type Samples } from './signal';

/** The cavity resonance of a wood block, its body, and three inharmonic wall modes. */
const WOOD_BLOCK_MODES: Mode[] = [
  { frequencyHz: 880, gain: 1, decaySec: 0.013 },
  { frequencyHz: 520, gain: 0.2, decaySec: 0.006 },
  { frequencyHz: 1390, gain: 0.35, decaySec: 0.007 },
  { frequencyHz: 2310, gain: 0.25, decaySec: 0.004 },
  { frequencyHz: 3560, gain: 0.1, decaySec: 0.002 },
];
const ATTACK_SEC = 0.0006;
const PEAK_DBFS = -4;

export function synthesizeClick(): Samples {
  const samples = synthesizeImpact(WOOD_BLOCK_MODES, ATTACK_SEC);
  return applyGain(samples, convertDbToGain(PEAK_DBFS) / getPeak(samples));
}
