import { synthesizePinkNoise } from './noise';
import type { Random } from './random';
import { applyReverb, synthesizeImpact } from './resonance';
import { addCircular, getSampleCount, LOOP_SAMPLE_COUNT, mixLayers, type Samples } from './signal';
import { createBandPass, filterLoop } from './spectrum';
import { synthesizeVoice } from './voice';

interface Tableware {
  fundamentalRangeHz: [number, number];
  decaySec: number;
  strikeCountRange: [number, number];
  strikeIntervalSec: number;
}

/** A cup on a saucer, a spoon that stirs a cup, and a spoon on a plate. */
const TABLEWARE: Tableware[] = [
  {
    fundamentalRangeHz: [1200, 1800],
    decaySec: 0.04,
    strikeCountRange: [2, 3],
    strikeIntervalSec: 0.06,
  },
  {
    fundamentalRangeHz: [2100, 2900],
    decaySec: 0.06,
    strikeCountRange: [3, 6],
    strikeIntervalSec: 0.2,
  },
  {
    fundamentalRangeHz: [2600, 3600],
    decaySec: 0.09,
    strikeCountRange: [1, 2],
    strikeIntervalSec: 0.11,
  },
];
/** The first two ratios differ slightly, because a handle splits a cup's lowest mode. */
const MODE_FREQUENCY_RATIOS = [1, 1.03, 1.62, 2.41, 3.05, 4.3];
const CLINK_EVENT_COUNT = 12;
const RT60_SEC = 0.7;

function synthesizeClinks(random: Random): Samples {
  const samples = new Float64Array(LOOP_SAMPLE_COUNT);
  for (let eventIndex = 0; eventIndex < CLINK_EVENT_COUNT; eventIndex++) {
    const tableware = TABLEWARE[eventIndex % TABLEWARE.length]!;
    const fundamentalHz = random.getUniform(...tableware.fundamentalRangeHz);
    const strikeCount = random.getInteger(...tableware.strikeCountRange);
    const loopFraction = (eventIndex + random.getUniform(0, 1)) / CLINK_EVENT_COUNT;
    let index = Math.floor(loopFraction * LOOP_SAMPLE_COUNT);
    let gain = random.getLogUniform(0.4, 1);
    for (let strikeIndex = 0; strikeIndex < strikeCount; strikeIndex++) {
      const modes = MODE_FREQUENCY_RATIOS.map((ratio) => ({
        frequencyHz: fundamentalHz * ratio,
        gain: random.getUniform(0.4, 1) / Math.sqrt(ratio),
        decaySec: tableware.decaySec / ratio,
      }));
      addCircular(samples, synthesizeImpact(modes, 0.0003), index, gain);
      index += getSampleCount(tableware.strikeIntervalSec * random.getUniform(0.7, 1.3));
      gain *= random.getUniform(0.6, 1);
    }
  }
  return samples;
}

/** Mixes `voiceCount` voices, alternately low-pitched and high-pitched. */
function synthesizeBabble(random: Random, voiceCount: number): Samples {
  return mixLayers(
    Array.from({ length: voiceCount }, (_, voiceIndex) => {
      const isLowPitched = voiceIndex % 2 === 0;
      const samples = synthesizeVoice(random, {
        pitchHz: isLowPitched ? random.getUniform(95, 135) : random.getUniform(175, 230),
        formantScale: (isLowPitched ? 1 : 1.16) * random.getUniform(0.95, 1.05),
        syllableRateHz: random.getUniform(4, 5.2),
      });
      return { samples, levelDb: random.getUniform(-4, 0) };
    }),
  );
}

export function synthesizeCafe(random: Random): Samples {
  const applyRoom = (samples: Samples, wetGain: number, cutoffHz: number) =>
    filterLoop(
      applyReverb(random, samples, { rt60Sec: RT60_SEC, wetGain }),
      createBandPass(140, cutoffHz),
    );
  return mixLayers([
    { samples: applyRoom(synthesizeBabble(random, 4), 0.5, 4500), levelDb: 0 },
    { samples: applyRoom(synthesizeBabble(random, 14), 2, 2800), levelDb: -4 },
    { samples: applyRoom(synthesizeClinks(random), 0.6, 8000), levelDb: -15 },
    { samples: synthesizePinkNoise(random, createBandPass(70, 1500, 1)), levelDb: -14 },
  ]);
}
