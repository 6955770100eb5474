import type { Random } from './random';
import { createResonator } from './resonance';
import {
  addCircular,
  applyFades,
  applyGain,
  getRms,
  getSampleCount,
  LOOP_SAMPLE_COUNT,
  renderSamples,
  SAMPLE_RATE_HZ,
  type Samples,
} from './signal';

export interface Voice {
  pitchHz: number;
  /** Multiplier of every formant frequency; a shorter vocal tract has a larger value. */
  formantScale: number;
  syllableRateHz: number;
}

/** F1 to F4, in Hz, of eight vowels of an adult male. */
const VOWEL_FORMANTS_HZ = [
  [290, 2250, 2950, 3600],
  [400, 1950, 2550, 3500],
  [540, 1800, 2480, 3500],
  [670, 1700, 2420, 3450],
  [720, 1120, 2440, 3400],
  [560, 880, 2410, 3350],
  [330, 920, 2250, 3300],
  [500, 1450, 2480, 3450],
];
const FORMANT_BANDWIDTHS_HZ = [90, 120, 170, 250];
const FRICATIVE_PROBABILITY = 0.3;
const STRESS_PROBABILITY = 0.3;

function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the glottal flow derivative at `phase` in [0, 1) of a pitch period. */
function getGlottalSample(phase: number): number {
  const openQuotient = 0.65;
  const openPhase = phase / openQuotient;
  return openPhase < 1 ? 2 * openPhase - 3 * openPhase ** 2 : 0;
}

/** Source-filter synthesis of a transition between two random vowels, with an RMS of 1. */
function synthesizeVowel(random: Random, voice: Voice, pitchHz: number, durationSec: number) {
  const startFormantsHz = random.getItem(VOWEL_FORMANTS_HZ);
  const endFormantsHz = random.getItem(VOWEL_FORMANTS_HZ);
  const endPitchHz = pitchHz * random.getUniform(0.85, 1.12);
  const resonators = FORMANT_BANDWIDTHS_HZ.map(createResonator);
  let phase = 0;
  let jitter = 1;
  const samples = renderSamples(durationSec, (timeSec) => {
    const progress = timeSec / durationSec;
    phase += (jitter * interpolateLinear(pitchHz, endPitchHz, progress)) / SAMPLE_RATE_HZ;
    if (phase >= 1) {
      phase -= 1;
      jitter = 1 + 0.015 * random.getGaussian();
    }
    const transition = 1 - Math.exp(-3 * progress);
    return resonators.reduce(
      (sample, applyResonator, index) =>
        applyResonator(
          sample,
          voice.formantScale *
            interpolateLinear(startFormantsHz[index]!, endFormantsHz[index]!, transition),
        ),
      getGlottalSample(phase) + 0.04 * random.getGaussian(),
    );
  });
  const fadedSamples = applyFades(samples, 0.25 * samples.length, 0.45 * samples.length);
  return applyGain(fadedSamples, 1 / getRms(fadedSamples));
}

function synthesizeFricative(random: Random): Samples {
  const frequencyHz = random.getUniform(3000, 6000);
  const applyResonator = createResonator(1200);
  const samples = renderSamples(random.getUniform(0.05, 0.1), () =>
    applyResonator(random.getGaussian(), frequencyHz),
  );
  return applyGain(
    applyFades(samples, samples.length / 2, samples.length / 2),
    1 / getRms(samples),
  );
}

/** Adds a phrase of falling pitch to `track` and returns the index after its last syllable. */
function addPhrase(random: Random, voice: Voice, track: Samples, startIndex: number): number {
  const syllableCount = random.getInteger(4, 14);
  let index = startIndex;
  for (let syllableIndex = 0; syllableIndex < syllableCount; syllableIndex++) {
    const progress = syllableIndex / (syllableCount - 1);
    const stress = random.getUniform(0, 1) < STRESS_PROBABILITY ? 1 : 0;
    const pitchHz = voice.pitchHz * (interpolateLinear(1.12, 0.88, progress) + 0.18 * stress);
    const gain = random.getUniform(0.55, 0.85) * (1 + 0.5 * stress) * (1 - 0.3 * progress);
    const durationSec = (random.getUniform(0.65, 1.1) + 0.35 * stress) / voice.syllableRateHz;
    if (random.getUniform(0, 1) < FRICATIVE_PROBABILITY) {
      const fricative = synthesizeFricative(random);
      addCircular(track, fricative, index, 0.2 * gain);
      index += Math.round(0.6 * fricative.length);
    }
    const vowel = synthesizeVowel(random, voice, pitchHz, durationSec);
    addCircular(track, vowel, index, gain);
    index += Math.round(0.9 * vowel.length);
  }
  return index;
}

/** Returns one loop of wordless phrases and pauses, starting at a random offset. */
export function synthesizeVoice(random: Random, voice: Voice): Samples {
  const track = new Float64Array(LOOP_SAMPLE_COUNT);
  let index = random.getInteger(0, LOOP_SAMPLE_COUNT - 1);
  const lastPhraseIndex = index + LOOP_SAMPLE_COUNT - getSampleCount(1.5);
  while (index < lastPhraseIndex) {
    index = addPhrase(random, voice, track, index);
    index += getSampleCount(random.getLogUniform(0.25, 1.8));
  }
  return track;
}
