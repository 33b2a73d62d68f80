import type { Checkpoint } from '@creator/video-editing';

type Vector = readonly number[];
/** One row per output. Most weights are zero, so a row lists only the others. */
type LinearLayer = readonly { inputIndexes: Vector; weights: Vector; bias: number }[];

/** Each direction's rows are its input, forget, cell and output gates, as in PyTorch. */
export type Network = {
  lstmLayers: readonly { forward: LinearLayer; backward: LinearLayer }[];
  outputLayer: LinearLayer;
};

const GATE_COUNT = 4;

function applyLinearLayer(layer: LinearLayer, input: Vector): number[] {
  return layer.map(({ inputIndexes, weights, bias }) => {
    let sum = bias;
    for (let index = 0; index < weights.length; index++)
      sum += (weights[index] ?? 0) * (input[inputIndexes[index] ?? 0] ?? 0);
    return sum;
  });
}

function applySigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

function addVectors(left: Vector, right: Vector): Vector {
  return left.map((value, index) => value + (right[index] ?? 0));
}

function multiplyVectors(left: Vector, right: Vector): Vector {
  return left.map((value, index) => value * (right[index] ?? 0));
}

async function runLstm(layer: LinearLayer, inputs: readonly Vector[], checkpoint: Checkpoint): Promise<Vector[]> {
  const size = layer.length / GATE_COUNT;
  let cell: Vector = Array<number>(size).fill(0);
  let state = cell;
  const states: Vector[] = [];
  for (const input of inputs) {
    const gates = applyLinearLayer(layer, input.concat(state));
    const inputGate = gates.splice(0, size).map(applySigmoid);
    const forgetGate = gates.splice(0, size).map(applySigmoid);
    const cellGate = gates.splice(0, size).map(Math.tanh);
    const outputGate = gates.map(applySigmoid);
    cell = addVectors(multiplyVectors(forgetGate, cell), multiplyVectors(inputGate, cellGate));
    state = multiplyVectors(outputGate, cell.map(Math.tanh));
    states.push(state);
    await checkpoint(0);
  }
  return states;
}

/** Runs stacked bidirectional LSTMs and a linear layer. Returns one output for each input. */
export async function runNetwork(
  { lstmLayers, outputLayer }: Network,
  inputs: readonly Vector[],
  checkpoint: Checkpoint,
): Promise<number[][]> {
  let states = inputs;
  for (const { forward, backward } of lstmLayers) {
    const forwardStates = await runLstm(forward, states, checkpoint);
    const backwardStates = (await runLstm(backward, [...states].reverse(), checkpoint)).reverse();
    states = forwardStates.map((state, index) => state.concat(backwardStates[index] ?? []));
  }
  const outputs: number[][] = [];
  for (const state of states) {
    outputs.push(applyLinearLayer(outputLayer, state));
    await checkpoint(0);
  }
  return outputs;
}
