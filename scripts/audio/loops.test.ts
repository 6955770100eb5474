import { measureLoudnessLufs } from './loudness';
import {
  measureKurtosis,
  measureLoopPointLevelDb,
  measureLoopStepPercentile,
  measurePeakDbfs,
  measureSlopeDbPerOctave,
  measureSyllabicModulation,
} from './metrics';
import { createBandPass, filterLoop } from './spectrum';
import { readSound } from './wav';

const loops = {
  white: readSound('white'),
  pink: readSound('pink'),
  rain: readSound('rain'),
  cafe: readSound('cafe'),
};

describe.each(Object.entries(loops))('%s loop', (_soundName, clip) => {
  it('is 16-bit mono at 22.05 kHz', () => {
    const { bitDepth, channelCount, sampleRateHz } = clip;
    expect([bitDepth, channelCount, sampleRateHz]).toEqual([16, 1, 22_050]);
  });

  it('has a duration of 20 s', () => {
    expect(clip.samples.length / clip.sampleRateHz).toBe(20);
  });

  it('has a loop-point step below the 95th percentile of its steps', () => {
    expect(measureLoopStepPercentile(clip)).toBeLessThan(95);
  });

  it('stays within 3 dB of its mean level across the loop point', () => {
    expect(Math.abs(measureLoopPointLevelDb(clip))).toBeLessThan(3);
  });

  it('has a loudness within 0.5 LU of -24 LUFS', () => {
    expect(measureLoudnessLufs(clip)).toBeCloseTo(-24, 0);
  });

  it('peaks below -3 dBFS', () => {
    expect(measurePeakDbfs(clip)).toBeLessThan(-3);
  });
});

describe('noise', () => {
  it('has a slope of 0 dB per octave when white', () => {
    expect(measureSlopeDbPerOctave(loops.white)).toBeCloseTo(0, 1);
  });

  it('has a slope of -3 dB per octave when pink', () => {
    expect(measureSlopeDbPerOctave(loops.pink)).toBeCloseTo(-3, 1);
  });

  it.each(['white', 'pink'] as const)('has a Gaussian kurtosis of 3 when %s', (soundName) => {
    expect(measureKurtosis(loops[soundName])).toBeCloseTo(3, 1);
  });
});

describe('rain', () => {
  it('has a kurtosis above 5, which no filtered Gaussian noise has', () => {
    expect(measureKurtosis(loops.rain)).toBeGreaterThan(5);
  });
});

describe('cafe', () => {
  it('has over 1.5 times the syllabic modulation of noise in the first-formant band', () => {
    const samples = filterLoop(loops.pink.samples, createBandPass(200, 850, 8));
    const noiseModulation = measureSyllabicModulation({ samples, sampleRateHz: 22_050 });
    expect(measureSyllabicModulation(loops.cafe) / noiseModulation).toBeGreaterThan(1.5);
  });

  it('has a kurtosis above 10 over 2.5 kHz, where the clinks dominate', () => {
    const samples = filterLoop(loops.cafe.samples, createBandPass(2500, Infinity, 8));
    expect(measureKurtosis({ samples, sampleRateHz: 22_050 })).toBeGreaterThan(10);
  });
});
