export type IndexArray = Uint16Array | Uint32Array;

/** The smaller array that holds whole numbers up to `maxValue`. */
export function createIndexArray(length: number, maxValue: number): IndexArray {
  return maxValue < 2 ** 16 ? new Uint16Array(length) : new Uint32Array(length);
}
