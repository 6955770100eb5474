/** Sample rate of every synthesised sound. */
export const SAMPLE_RATE_HZ = 22_050;
export const LOOP_DURATION_SEC = 20;
export const LOOP_SAMPLE_COUNT = LOOP_DURATION_SEC * SAMPLE_RATE_HZ;

/** Mono samples, with full scale at ±1. */
export type Samples = Float64Array;

export interface Clip {
  samples: Samples;
  sampleRateHz: number;
}

export function getSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function getMean(values: Samples): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getRms(samples: Samples): number {
  return Math.sqrt(getMean(samples.map((sample) => sample ** 2)));
}

export function getPeak(samples: Samples): number {
  return samples.map(Math.abs).reduce((peak, value) => (value > peak ? value : peak), 0);
}

/** Returns the RMS of each complete, non-overlapping frame of `frameSize` samples. */
export function getEnvelope(samples: Samples, frameSize: number): Samples {
  return Float64Array.from({ length: Math.floor(samples.length / frameSize) }, (_, frameIndex) =>
    getRms(samples.subarray(frameIndex * frameSize, (frameIndex + 1) * frameSize)),
  );
}

export function applyGain(samples: Samples, gain: number): Samples {
  return samples.map((sample) => sample * gain);
}

/** Applies a raised-cosine fade of the given length, in samples, to each end. */
export function applyFades(samples: Samples, fadeInSize: number, fadeOutSize: number): Samples {
  const getFadeGain = (offset: number, fadeSize: number) =>
    offset < fadeSize ? 0.5 - 0.5 * Math.cos((Math.PI * offset) / fadeSize) : 1;
  return samples.map(
    (sample, index) =>
      sample *
      getFadeGain(index, fadeInSize) *
      getFadeGain(samples.length - 1 - index, fadeOutSize),
  );
}

/** Evaluates `getSample` at every sample time within `durationSec`. */
export function renderSamples(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Samples {
  return Float64Array.from({ length: getSampleCount(durationSec) }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

/** Adds `source` to `target` in place. Samples beyond the end of `target` wrap to its start. */
export function addCircular(target: Samples, source: Samples, startIndex = 0, gain = 1): void {
  source.forEach((sample, offset) => {
    const index = (startIndex + offset) % target.length;
    target[index] = target[index]! + sample * gain;
  });
}

/** Sums loop layers, each scaled so that its RMS equals `levelDb`. */
export function mixLayers(layers: { samples: Samples; levelDb: number }[]): Samples {
  const mix = new Float64Array(LOOP_SAMPLE_COUNT);
  for (const { samples, levelDb } of layers) {
    addCircular(mix, samples, 0, convertDbToGain(levelDb) / getRms(samples));
  }
  return mix;
}
