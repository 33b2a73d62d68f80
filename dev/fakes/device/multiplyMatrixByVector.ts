/** What Accelerate computes on the phone. */
export function multiplyMatrixByVector(matrix: Float32Array, vector: Float32Array): Float32Array {
  const columnCount = vector.length;
  return new Float32Array(matrix.length / columnCount).map((_value, rowIndex) => {
    const offset = rowIndex * columnCount;
    let sum = 0;
    for (let index = 0; index < columnCount; index++) sum += (matrix[offset + index] ?? 0) * (vector[index] ?? 0);
    return sum;
  });
}
