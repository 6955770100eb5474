import type { Random } from './random';
import { applyFades, getSampleCount, renderSamples, SAMPLE_RATE_HZ, type Samples } from './signal';
import { convolveCircular } from './spectrum';

/** One vibration mode of a struck object. `decaySec` is the amplitude's time constant. */
export interface Mode {
  frequencyHz: number;
  gain: number;
  decaySec: number;
}

/** The amplitude falls by 60 dB within this many time constants. */
export const DECAY_CONSTANT_COUNT = 6.9;

/** Sums exponentially decaying sinusoids. Modes above the Nyquist frequency are omitted. */
export function synthesizeImpact(modes: Mode[], attackSec: number): Samples {
  const representableModes = modes.filter((mode) => mode.frequencyHz < SAMPLE_RATE_HZ / 2);
  const durationSec = DECAY_CONSTANT_COUNT * Math.max(...modes.map((mode) => mode.decaySec));
  const samples = renderSamples(durationSec, (timeSec) =>
    representableModes.reduce(
      (sum, { frequencyHz, gain, decaySec }) =>
        sum + gain * Math.exp(-timeSec / decaySec) * Math.sin(2 * Math.PI * frequencyHz * timeSec),
      0,
    ),
  );
  return applyFades(samples, getSampleCount(attackSec), getSampleCount(durationSec / 10));
}

/** Returns a stateful two-pole resonator with unity gain at 0 Hz, tunable at every sample. */
export function createResonator(bandwidthHz: number) {
  const poleRadius = Math.exp((-Math.PI * bandwidthHz) / SAMPLE_RATE_HZ);
  const a2 = -(poleRadius ** 2);
  let previousOutput = 0;
  let secondPreviousOutput = 0;
  return (input: number, frequencyHz: number): number => {
    const a1 = 2 * poleRadius * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
    const output = (1 - a1 - a2) * input + a1 * previousOutput + a2 * secondPreviousOutput;
    secondPreviousOutput = previousOutput;
    previousOutput = output;
    return output;
  };
}

const PRE_DELAY_SEC = 0.012;

/** Adds diffuse reverberation to a loop. `wetGain` is its RMS relative to the direct sound. */
export function applyReverb(
  random: Random,
  samples: Samples,
  { rt60Sec, wetGain }: { rt60Sec: number; wetGain: number },
): Samples {
  const tail = renderSamples(rt60Sec, (timeSec) =>
    timeSec < PRE_DELAY_SEC
      ? 0
      : random.getGaussian() * Math.exp((-DECAY_CONSTANT_COUNT * timeSec) / rt60Sec),
  );
  const tailNorm = Math.sqrt(tail.reduce((sum, sample) => sum + sample ** 2, 0));
  const impulseResponse = tail.map((sample) => (sample * wetGain) / tailNorm);
  impulseResponse[0] = 1;
  return convolveCircular(samples, impulseResponse);
}
