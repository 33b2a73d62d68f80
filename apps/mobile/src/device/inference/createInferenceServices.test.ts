import { linearAlgebraModule } from '../../../modules/linear-algebra/index.ts';
import { createInferenceServices } from './createInferenceServices.ts';

jest.mock('../../../modules/language-model/index.ts', () => ({ languageModelModule: {} }));
jest.mock('../../../modules/linear-algebra/index.ts', () => ({
  linearAlgebraModule: { multiplyMatrixByVector: jest.fn() },
}));

it('returns what the native module writes, with one value for each row', () => {
  linearAlgebraModule.multiplyMatrixByVector.mockImplementation((_matrix, _vector, output) => output.fill(7));
  const product = createInferenceServices().multiplyMatrixByVector(new Float32Array(6), new Float32Array(2));
  expect([...product]).toEqual([7, 7, 7]);
});
