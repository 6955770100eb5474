import { convertDbToGain, getEnvelope, getMean, getPeak, getRms, type Clip } from './signal';
import { getPowerSpectrum, type PowerSpectrum } from './spectrum';

const OCTAVE_LOWER_EDGES_HZ = [125, 250, 500, 1000, 2000, 4000];
const ENVELOPE_RATE_HZ = 50;
const SYLLABIC_BAND_HZ = { low: 2, high: 8 };
const ONSET_THRESHOLD_DB = -36;

function getBandPowers({ powers, binWidthHz }: PowerSpectrum, lowHz: number, highHz: number) {
  return powers.subarray(Math.ceil(lowHz / binWidthHz), Math.ceil(highHz / binWidthHz));
}

export function measurePeakDbfs({ samples }: Clip): number {
  return 20 * Math.log10(getPeak(samples));
}

/** Returns the percentage of sample steps that are smaller than the step at the loop point. */
export function measureLoopStepPercentile({ samples }: Clip): number {
  const steps = samples.map((sample, index) => Math.abs(sample - samples.at(index - 1)!));
  return (100 * steps.filter((step) => step < steps[0]!).length) / steps.length;
}

/** Returns the RMS of the 100 ms centred on the loop point, in dB relative to the whole loop. */
export function measureLoopPointLevelDb({ samples, sampleRateHz }: Clip): number {
  const halfSize = Math.round(0.05 * sampleRateHz);
  const frame = Float64Array.of(...samples.subarray(-halfSize), ...samples.subarray(0, halfSize));
  return 20 * Math.log10(getRms(frame) / getRms(samples));
}

/** Returns the least-squares slope of octave-band power density, from 125 Hz to 8 kHz. */
export function measureSlopeDbPerOctave({ samples, sampleRateHz }: Clip): number {
  const spectrum = getPowerSpectrum(samples, sampleRateHz);
  const levelsDb = Float64Array.from(
    OCTAVE_LOWER_EDGES_HZ,
    (lowHz) => 10 * Math.log10(getMean(getBandPowers(spectrum, lowHz, 2 * lowHz))),
  );
  const octaveOffsets = levelsDb.map((_, index) => index - (levelsDb.length - 1) / 2);
  const covariance = getMean(octaveOffsets.map((offset, index) => offset * levelsDb[index]!));
  return covariance / getRms(octaveOffsets) ** 2;
}

/** Returns the kurtosis of a zero-mean clip: 3 for Gaussian noise, whatever its spectrum. */
export function measureKurtosis({ samples }: Clip): number {
  return getMean(samples.map((sample) => sample ** 4)) / getRms(samples) ** 4;
}

/** Returns the RMS of the envelope's 2–8 Hz component, as a fraction of the envelope's mean. */
export function measureSyllabicModulation({ samples, sampleRateHz }: Clip): number {
  const envelope = getEnvelope(samples, Math.round(sampleRateHz / ENVELOPE_RATE_HZ));
  const meanRms = getMean(envelope);
  const deviations = envelope.map((rms) => rms / meanRms - 1);
  const spectrum = getPowerSpectrum(deviations, ENVELOPE_RATE_HZ);
  const powers = getBandPowers(spectrum, SYLLABIC_BAND_HZ.low, SYLLABIC_BAND_HZ.high);
  return Math.sqrt(powers.reduce((sum, power) => sum + power, 0));
}

/** Returns the time before the first sample within 36 dB of the peak. */
export function measureOnsetMs({ samples, sampleRateHz }: Clip): number {
  const threshold = getPeak(samples) * convertDbToGain(ONSET_THRESHOLD_DB);
  return (1000 * samples.findIndex((sample) => Math.abs(sample) >= threshold)) / sampleRateHz;
}

/** Returns the time after the last sample within 36 dB of the peak. */
export function measureTrailingSilenceMs({ samples, sampleRateHz }: Clip): number {
  return measureOnsetMs({ samples: samples.slice().reverse(), sampleRateHz });
}
