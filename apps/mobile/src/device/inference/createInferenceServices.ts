import { languageModelModule } from '../../../modules/language-model/index.ts';
import { linearAlgebraModule } from '../../../modules/linear-algebra/index.ts';
import type { InferenceServices } from './InferenceServices.ts';

export function createInferenceServices(): InferenceServices {
  return {
    multiplyMatrixByVector: (matrix, vector) => {
      const output = new Float32Array(matrix.length / vector.length);
      linearAlgebraModule.multiplyMatrixByVector(matrix, vector, output);
      return output;
    },
    languageModel: {
      generateTitle: ({ instructions, prompt, locale }) =>
        languageModelModule.generateTitle(instructions, prompt, locale),
    },
  };
}
