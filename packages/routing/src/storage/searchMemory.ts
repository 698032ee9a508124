const MIN_BUFFER_BYTES = 32 * 1024;

/**
 * Hands out the arrays of one search as views of a buffer that the next search uses again. On Node,
 * an array with a buffer of its own costs ten times as much as a view.
 */
export class SearchMemory {
  private buffer = new ArrayBuffer(0);
  private usedBytes = 0;

  /** Includes the smaller buffers from before, which cached pages may still refer to. */
  sizeBytes = 0;

  /** The array is valid until `reset`. */
  createArray(length: number, initialValue: number): Int32Array {
    const byteLength = length * Int32Array.BYTES_PER_ELEMENT;
    if (this.usedBytes + byteLength > this.buffer.byteLength) {
      this.buffer = new ArrayBuffer(Math.max(MIN_BUFFER_BYTES, this.sizeBytes, byteLength));
      this.sizeBytes += this.buffer.byteLength;
      this.usedBytes = 0;
    }
    const array = new Int32Array(this.buffer, this.usedBytes, length);
    this.usedBytes += byteLength;
    return array.fill(initialValue);
  }

  reset(): void {
    this.usedBytes = 0;
  }
}
