import { multiplyMatrixByVector } from '../../../../../../dev/fakes/device/multiplyMatrixByVector.ts';
import { createLinearLayer, createLstmLayer } from './layers.ts';

it('gives the output of PyTorch’s LSTM for the same weights', () => {
  const matrix = Float32Array.from({ length: 32 }, (_value, index) => Math.sin(index));
  const runStep = createLstmLayer(createLinearLayer(matrix, multiplyMatrixByVector), 2);
  const { output } = runStep([-2], runStep([1]));
  expect([...output].map((value) => Number(value.toFixed(5)))).toEqual([0.30321, -0.19702]);
});
