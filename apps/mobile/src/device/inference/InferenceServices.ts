import type { MultiplyMatrixByVector } from '../../domain/summary/model/vectors.ts';
import type { TitleRequest } from '../../domain/summary/titleRequest.ts';

export type InferenceServices = {
  multiplyMatrixByVector: MultiplyMatrixByVector;
  /** The on-device model of Apple Intelligence. */
  languageModel: {
    /** Resolves to null when the phone has no model for the locale, or the model refuses or fails. */
    generateTitle: (request: TitleRequest) => Promise<string | null>;
  };
};
