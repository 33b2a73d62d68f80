/** A second-order section, normalized so that a0 is 1. */
export type BiquadCoefficients = { b0: number; b1: number; b2: number; a1: number; a2: number };

/** Returns a Butterworth high-pass section. */
export function designHighPass(cutoffHz: number, sampleRate: number): BiquadCoefficients {
  const warpedFrequency = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const a0 = 1 + Math.SQRT2 * warpedFrequency + warpedFrequency ** 2;
  return {
    b0: 1 / a0,
    b1: -2 / a0,
    b2: 1 / a0,
    a1: (2 * (warpedFrequency ** 2 - 1)) / a0,
    a2: (1 - Math.SQRT2 * warpedFrequency + warpedFrequency ** 2) / a0,
  };
}

/** Returns a function that filters consecutive chunks of one signal in place (transposed direct form II). */
export function createBiquadFilter(coefficients: BiquadCoefficients): (samples: Float32Array) => void {
  let state = { delay1: 0, delay2: 0 };
  return (samples) => {
    // An interpreter reads local variables faster than captured ones.
    const { b0, b1, b2, a1, a2 } = coefficients;
    let { delay1, delay2 } = state;
    const sampleCount = samples.length;
    for (let index = 0; index < sampleCount; index++) {
      const input = samples[index] ?? 0;
      const output = b0 * input + delay1;
      delay1 = b1 * input - a1 * output + delay2;
      delay2 = b2 * input - a2 * output;
      samples[index] = output;
    }
    state = { delay1, delay2 };
  };
}
