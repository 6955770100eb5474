import { measureLoudnessLufs } from './loudness';
import { measureOnsetMs, measurePeakDbfs, measureTrailingSilenceMs } from './metrics';
import { readSound } from './wav';

describe('click', () => {
  const clip = readSound('click');

  it('is 16-bit mono at 22.05 kHz', () => {
    const { bitDepth, channelCount, sampleRateHz } = clip;
    expect([bitDepth, channelCount, sampleRateHz]).toEqual([16, 1, 22_050]);
  });

  it('has its onset within 1 ms', () => {
    expect(measureOnsetMs(clip)).toBeLessThan(1);
  });

  it('is shorter than 100 ms', () => {
    expect(clip.samples.length / clip.sampleRateHz).toBeLessThan(0.1);
  });

  it('peaks at -4 dBFS', () => {
    expect(measurePeakDbfs(clip)).toBeCloseTo(-4, 1);
  });
});

describe.each(['c', 'h', 'k', 'l', 'o', 'q', 'r', 'y'])('letter %s', (letter) => {
  const clip = readSound(`letters/${letter}`);

  it('is 16-bit mono at 16 kHz', () => {
    const { bitDepth, channelCount, sampleRateHz } = clip;
    expect([bitDepth, channelCount, sampleRateHz]).toEqual([16, 1, 16_000]);
  });

  it('has its onset within 20 ms', () => {
    expect(measureOnsetMs(clip)).toBeLessThan(20);
  });

  it('has less than 50 ms of trailing silence', () => {
    expect(measureTrailingSilenceMs(clip)).toBeLessThan(50);
  });

  it('has a duration between 300 and 600 ms', () => {
    const durationMs = (1000 * clip.samples.length) / clip.sampleRateHz;
    expect(durationMs).toBeGreaterThan(300);
    expect(durationMs).toBeLessThan(600);
  });

  it('has a loudness within 0.5 LU of -18 LUFS', () => {
    expect(measureLoudnessLufs(clip)).toBeCloseTo(-18, 0);
  });

  it('peaks below -3 dBFS', () => {
    expect(measurePeakDbfs(clip)).toBeLessThan(-3);
  });
});
