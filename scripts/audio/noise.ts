import type { Random } from './random';
import { LOOP_DURATION_SEC, renderSamples, type Samples } from './signal';
import { createBandPass, filterLoop, type MagnitudeResponse } from './spectrum';

/** Removes infrasound, which consumes headroom and is inaudible. */
const getAudibleBandGain = createBandPass(30, Infinity, 4);

function synthesizeNoise(random: Random, getGain: MagnitudeResponse): Samples {
  return filterLoop(renderSamples(LOOP_DURATION_SEC, random.getGaussian), getGain);
}

export function synthesizeWhiteNoise(random: Random): Samples {
  return synthesizeNoise(random, getAudibleBandGain);
}

/** Returns noise with a 1/f power spectrum, multiplied by the response `getBandGain`. */
export function synthesizePinkNoise(random: Random, getBandGain = getAudibleBandGain): Samples {
  return synthesizeNoise(
    random,
    (frequencyHz) => getBandGain(frequencyHz) / Math.sqrt(frequencyHz),
  );
}
