import { createCheckpoint } from '@creator/video-editing';
import { runNetwork } from './runNetwork.ts';

function createLayer(outputSize, inputSize, seed) {
  const inputIndexes = [...Array(inputSize).keys()];
  return [...Array(outputSize).keys()].map((rowIndex) => {
    const getWeight = (columnIndex) => Math.sin(seed + 3 * rowIndex + 7 * columnIndex);
    return { inputIndexes, weights: inputIndexes.map(getWeight), bias: getWeight(inputSize) };
  });
}

it('gives the outputs that PyTorch gives for the same weights', async () => {
  const network = {
    lstmLayers: [
      { forward: createLayer(8, 3, 0), backward: createLayer(8, 3, 1) },
      { forward: createLayer(8, 6, 2), backward: createLayer(8, 6, 3) },
    ],
    outputLayer: createLayer(1, 4, 4),
  };
  const outputs = await runNetwork(network, [[1], [-2], [3]], createCheckpoint({}));
  expect(outputs.map(([value]) => Number(value.toFixed(6)))).toEqual([0.402628, 0.295365, 0.447733]);
});
