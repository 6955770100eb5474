import { synthesizePinkNoise } from './noise';
import type { Random } from './random';
import { applyReverb, createResonator, DECAY_CONSTANT_COUNT } from './resonance';
import {
  addCircular,
  applyFades,
  applyGain,
  getPeak,
  LOOP_DURATION_SEC,
  LOOP_SAMPLE_COUNT,
  mixLayers,
  renderSamples,
  type Samples,
} from './signal';
import { createBandPass, filterLoop } from './spectrum';

/** A drop on a leaf or stone: a noise burst through one broad resonance, with a peak of 1. */
function synthesizeDrop(random: Random, minHz: number, maxHz: number): Samples {
  const frequencyHz = random.getLogUniform(minHz, maxHz);
  const decaySec = random.getUniform(3, 9) / frequencyHz;
  const applyResonator = createResonator(frequencyHz * random.getUniform(0.15, 0.5));
  const samples = renderSamples(DECAY_CONSTANT_COUNT * decaySec, (timeSec) =>
    applyResonator(random.getGaussian() * Math.exp(-timeSec / decaySec), frequencyHz),
  );
  return applyGain(applyFades(samples, 4, 4), 1 / getPeak(samples));
}

/** A drop on water: the entrained bubble is a damped sinusoid of rising frequency. */
function synthesizeBubble(random: Random): Samples {
  const frequencyHz = random.getLogUniform(900, 3600);
  const decaySec = random.getUniform(10, 20) / frequencyHz;
  const risePerSec = random.getUniform(0.04, 0.1) / decaySec;
  const samples = renderSamples(DECAY_CONSTANT_COUNT * decaySec, (timeSec) => {
    const cycleCount = frequencyHz * timeSec * (1 + (risePerSec * timeSec) / 2);
    return Math.exp(-timeSec / decaySec) * Math.sin(2 * Math.PI * cycleCount);
  });
  return applyFades(samples, 8, 8);
}

/** Adds events at uniformly random times, with gains that span 18 dB. */
function distributeEvents(random: Random, rateHz: number, synthesizeEvent: () => Samples): Samples {
  const samples = new Float64Array(LOOP_SAMPLE_COUNT);
  for (let eventIndex = 0; eventIndex < rateHz * LOOP_DURATION_SEC; eventIndex++) {
    const startIndex = random.getInteger(0, LOOP_SAMPLE_COUNT - 1);
    addCircular(samples, synthesizeEvent(), startIndex, random.getLogUniform(1 / 8, 1));
  }
  return samples;
}

/** Varies the level slowly. Integer cycle counts keep the gain continuous at the loop point. */
function applyLevelDrift(samples: Samples): Samples {
  return samples.map((sample, index) => {
    const phaseRad = (2 * Math.PI * index) / samples.length;
    return sample * (1 + 0.07 * Math.sin(2 * phaseRad) + 0.05 * Math.sin(5 * phaseRad + 1));
  });
}

export function synthesizeRain(random: Random): Samples {
  const background = synthesizePinkNoise(random, createBandPass(260, 5000, 1));
  const distantDrops = distributeEvents(random, 600, () => synthesizeDrop(random, 1400, 7000));
  const nearDrops = distributeEvents(random, 42, () => synthesizeDrop(random, 600, 4800));
  const bubbles = distributeEvents(random, 7, () => synthesizeBubble(random));
  const mix = mixLayers([
    { samples: applyLevelDrift(background), levelDb: 0 },
    { samples: applyLevelDrift(distantDrops), levelDb: -2 },
    { samples: nearDrops, levelDb: 0 },
    { samples: bubbles, levelDb: -9 },
  ]);
  const reverberantMix = applyReverb(random, mix, { rt60Sec: 0.3, wetGain: 0.3 });
  return filterLoop(reverberantMix, createBandPass(90, 8000));
}
