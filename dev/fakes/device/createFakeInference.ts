import type { InferenceServices } from '../../../apps/mobile/src/device/inference/InferenceServices.ts';
import { multiplyMatrixByVector } from './multiplyMatrixByVector.ts';

/** A phone without Apple Intelligence. */
export function createFakeInference(): InferenceServices {
  return { multiplyMatrixByVector, languageModel: { generateTitle: async () => null } };
}
