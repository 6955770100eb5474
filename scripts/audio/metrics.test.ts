import { measureLoudnessLufs } from './loudness';
import { measureLoopStepPercentile, measureOnsetMs, measureSyllabicModulation } from './metrics';
import { renderSamples, SAMPLE_RATE_HZ, type Clip } from './signal';

/** Returns one second of a sine whose amplitude is `getAmplitude(timeSec)`. */
function createSine(frequencyHz: number, getAmplitude = (_timeSec: number) => 1): Clip {
  const samples = renderSamples(
    1,
    (timeSec) => getAmplitude(timeSec) * Math.sin(2 * Math.PI * frequencyHz * timeSec),
  );
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}

describe('metrics of reference signals', () => {
  it('measures a full-scale 997 Hz sine at -3.01 LUFS, as BS.1770 specifies', () => {
    expect(measureLoudnessLufs(createSine(997))).toBeCloseTo(-3.01, 2);
  });

  it('ranks a discontinuity at the loop point above every other step', () => {
    expect(measureLoopStepPercentile(createSine(100.25))).toBeGreaterThan(99.99);
  });

  it('measures 4 Hz amplitude modulation of depth 0.5 as an RMS of 0.35', () => {
    const clip = createSine(1000, (timeSec) => 1 + 0.5 * Math.sin(2 * Math.PI * 4 * timeSec));
    expect(measureSyllabicModulation(clip)).toBeCloseTo(0.35, 1);
  });

  it('measures the onset after 200 ms of silence', () => {
    const clip = createSine(1000, (timeSec) => (timeSec < 0.2 ? 0 : 1));
    expect(measureOnsetMs(clip)).toBeCloseTo(200, 0);
  });
});
