import { applyGain, convertDbToGain, type Clip } from './signal';
import { getPowerSpectrum } from './spectrum';

type Coefficients = readonly [number, number, number];

/** The two K-weighting biquads of ITU-R BS.1770, which are specified at 48 kHz. */
const K_WEIGHTING_STAGES: { numerator: Coefficients; denominator: Coefficients }[] = [
  {
    numerator: [1.53512485958697, -2.69169618940638, 1.19839281085285],
    denominator: [1, -1.69065929318241, 0.73248077421585],
  },
  { numerator: [1, -2, 1], denominator: [1, -1.99004745483398, 0.99007225036621] },
];
const K_WEIGHTING_SAMPLE_RATE_HZ = 48_000;
const LOUDNESS_OFFSET_DB = -0.691;

// A global lookup per frequency bin takes seconds in Jest's sandbox.
const { cos, sin, PI } = Math;

function getSquaredMagnitude([c0, c1, c2]: Coefficients, angleRad: number): number {
  const real = c0 + c1 * cos(angleRad) + c2 * cos(2 * angleRad);
  const imaginary = c1 * sin(angleRad) + c2 * sin(2 * angleRad);
  return real ** 2 + imaginary ** 2;
}

function getKWeightingPowerGain(frequencyHz: number): number {
  const angleRad = (2 * PI * frequencyHz) / K_WEIGHTING_SAMPLE_RATE_HZ;
  return K_WEIGHTING_STAGES.reduce(
    (gain, { numerator, denominator }) =>
      (gain * getSquaredMagnitude(numerator, angleRad)) /
      getSquaredMagnitude(denominator, angleRad),
    1,
  );
}

/**
 * Returns the ungated BS.1770 loudness of a clip that contains no silence. Weighting in the
 * frequency domain makes the 48 kHz coefficients valid at any lower `sampleRateHz`.
 */
export function measureLoudnessLufs({ samples, sampleRateHz }: Clip): number {
  const { powers, binWidthHz } = getPowerSpectrum(samples, sampleRateHz);
  const weightedPower = powers.reduce(
    (sum, power, binIndex) => sum + power * getKWeightingPowerGain(binIndex * binWidthHz),
    0,
  );
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(weightedPower);
}

export function normalizeLoudness(clip: Clip, targetLufs: number): Clip {
  const gain = convertDbToGain(targetLufs - measureLoudnessLufs(clip));
  return { ...clip, samples: applyGain(clip.samples, gain) };
}
