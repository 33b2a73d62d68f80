import { applySigmoid, concatenateVectors, type Matrix, type MultiplyMatrixByVector, type Vector } from './vectors.ts';

/** Applies to the concatenation of its arguments. */
export type LinearLayer = (...inputs: ArrayLike<number>[]) => Vector;

export type LstmState = { output: Vector; cell: Vector };
/** Runs one time step. The first has no `state`. */
export type LstmLayer = (input: Vector, state?: LstmState) => LstmState;

/** The last column of `matrix` holds the biases. */
export function createLinearLayer(matrix: Matrix, multiplyMatrixByVector: MultiplyMatrixByVector): LinearLayer {
  return (...inputs) => multiplyMatrixByVector(matrix, concatenateVectors([...inputs, [1]]));
}

/** `gateLayer` outputs `size` values for each of the input, forget, cell and output gates, as in PyTorch. */
export function createLstmLayer(gateLayer: LinearLayer, size: number): LstmLayer {
  const createState = (): LstmState => ({ output: new Float32Array(size), cell: new Float32Array(size) });
  return (input, state = createState()) => {
    const gates = gateLayer(input, state.output);
    const { output, cell } = createState();
    for (let index = 0; index < size; index++) {
      const addedValue = applySigmoid(gates[index] ?? 0) * Math.tanh(gates[2 * size + index] ?? 0);
      const retainedValue = applySigmoid(gates[size + index] ?? 0) * (state.cell[index] ?? 0);
      cell[index] = addedValue + retainedValue;
      output[index] = applySigmoid(gates[3 * size + index] ?? 0) * Math.tanh(addedValue + retainedValue);
    }
    return { output, cell };
  };
}
