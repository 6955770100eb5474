import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { applyGain, getPeak, type Clip } from './signal';

export const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

const FULL_SCALE = 32_767;

interface FormatChunk {
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
}

export interface WavClip extends Clip {
  channelCount: number;
  bitDepth: number;
}

/** Reads a 16-bit mono PCM file. */
export function readWav(filePath: string): WavClip {
  const file = new WaveFile(readFileSync(filePath));
  const format = file.fmt as FormatChunk;
  return {
    samples: applyGain(file.getSamples(true), 1 / FULL_SCALE),
    sampleRateHz: format.sampleRate,
    channelCount: format.numChannels,
    bitDepth: format.bitsPerSample,
  };
}

/** Writes a 16-bit mono PCM file. Throws if a sample would clip. */
export function writeWav(filePath: string, { samples, sampleRateHz }: Clip): void {
  const peak = getPeak(samples);
  if (!(peak < 1)) throw new RangeError(`Peak of ${filePath} is ${peak}; expected less than 1`);
  const file = new WaveFile();
  file.fromScratch(1, sampleRateHz, '16', applyGain(samples, FULL_SCALE).map(Math.round));
  writeFileSync(filePath, file.toBuffer());
}

/** Returns the path of a sound, such as `rain` or `letters/c`. */
export function getSoundPath(soundName: string): string {
  return path.join(SOUND_DIRECTORY, `${soundName}.wav`);
}

export function readSound(soundName: string): WavClip {
  return readWav(getSoundPath(soundName));
}
