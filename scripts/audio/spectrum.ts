import FFT from 'fft.js';

import { addCircular, SAMPLE_RATE_HZ, type Samples } from './signal';

/** The linear gain of a filter as a function of frequency. */
export type MagnitudeResponse = (frequencyHz: number) => number;

export interface PowerSpectrum {
  powers: Float64Array;
  binWidthHz: number;
}

const FILTER_TAP_COUNT = 8192;

function createFft(minimumSize: number): FFT {
  return new FFT(2 ** Math.ceil(Math.log2(minimumSize)));
}

/** Returns the spectrum of the zero-padded `samples`, as interleaved real and imaginary parts. */
function transformForward(fft: FFT, samples: Samples): Float64Array {
  const paddedSamples = new Float64Array(fft.size);
  paddedSamples.set(samples);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, paddedSamples);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

function transformInverse(fft: FFT, spectrum: Float64Array): Samples {
  const complexSamples = new Float64Array(2 * fft.size);
  fft.inverseTransform(complexSamples, spectrum);
  return complexSamples.filter((_, index) => index % 2 === 0);
}

/** Returns the one-sided periodogram, scaled so that `powers` sums to the mean square. */
export function getPowerSpectrum(samples: Samples, sampleRateHz: number): PowerSpectrum {
  const fft = createFft(samples.length);
  const spectrum = transformForward(fft, samples);
  const powers = Float64Array.from({ length: fft.size / 2 }, (_, binIndex) => {
    const squaredMagnitude = spectrum[2 * binIndex]! ** 2 + spectrum[2 * binIndex + 1]! ** 2;
    return ((binIndex === 0 ? 1 : 2) * squaredMagnitude) / (fft.size * samples.length);
  });
  return { powers, binWidthHz: sampleRateHz / fft.size };
}

/** Convolves `samples` as one period of a periodic signal, so the result loops without a step. */
export function convolveCircular(samples: Samples, impulseResponse: Samples): Samples {
  const fft = createFft(samples.length + impulseResponse.length);
  const signal = transformForward(fft, samples);
  const response = transformForward(fft, impulseResponse);
  const product = signal.map((_, index) =>
    index % 2 === 0
      ? signal[index]! * response[index]! - signal[index + 1]! * response[index + 1]!
      : signal[index - 1]! * response[index]! + signal[index]! * response[index - 1]!,
  );
  const output = new Float64Array(samples.length);
  addCircular(output, transformInverse(fft, product));
  return output;
}

/** Filters a loop with a linear-phase FIR filter, designed by frequency sampling. */
export function filterLoop(samples: Samples, getGain: MagnitudeResponse): Samples {
  const fft = createFft(FILTER_TAP_COUNT);
  const spectrum = new Float64Array(2 * fft.size);
  for (let binIndex = 1; binIndex <= fft.size / 2; binIndex++) {
    // The alternating sign delays the impulse response to the centre of the Hann window.
    spectrum[2 * binIndex] = (-1) ** binIndex * getGain((binIndex * SAMPLE_RATE_HZ) / fft.size);
  }
  fft.completeSpectrum(spectrum);
  const taps = transformInverse(fft, spectrum).map(
    (tap, index) => tap * Math.sin((Math.PI * index) / fft.size) ** 2,
  );
  return convolveCircular(samples, taps);
}

/** Returns the response of a Butterworth high-pass and low-pass filter in series. */
export function createBandPass(lowHz: number, highHz: number, order = 2): MagnitudeResponse {
  return (frequencyHz) =>
    1 /
    Math.sqrt(
      (1 + (lowHz / frequencyHz) ** (2 * order)) * (1 + (frequencyHz / highHz) ** (2 * order)),
    );
}
