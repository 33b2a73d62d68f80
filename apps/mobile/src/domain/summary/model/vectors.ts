export type Vector = Float32Array;
/** Row by row. The vector that it multiplies determines its column count. */
export type Matrix = Float32Array;
export type MultiplyMatrixByVector = (matrix: Matrix, vector: Vector) => Vector;

export function concatenateVectors(vectors: readonly ArrayLike<number>[]): Vector {
  const result = new Float32Array(vectors.reduce((length, vector) => length + vector.length, 0));
  let offset = 0;
  for (const vector of vectors) {
    result.set(vector, offset);
    offset += vector.length;
  }
  return result;
}

export function addVectors(left: Vector, right: Vector): Vector {
  return left.map((value, index) => value + (right[index] ?? 0));
}

export function applySigmoid(value: number): number {
  return 1 / (1 + Math.exp(-value));
}

export function applySoftmax(logits: Vector): Vector {
  const maxLogit = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / weightSum);
}
