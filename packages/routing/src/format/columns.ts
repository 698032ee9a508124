import { MAX_PAGE_BYTES } from './layout.js';

/**
 * A page is the total number of its values as a varint, then columns of 32-bit integers. Each
 * column starts with its length as a varint.
 * - `unsigned`: a varint per value.
 * - `delta`: a zigzag varint per difference from the previous value.
 * - `sparse`: the number of entries that are not 0, then their indices and values like `delta`.
 * - `bytes`: raw bytes, which the total does not count.
 */
export type ColumnEncoding = 'unsigned' | 'delta' | 'sparse' | 'bytes';
export type PageSchema = Record<string, ColumnEncoding>;
export type Columns<Schema> = {
  [Name in keyof Schema]: Schema[Name] extends 'bytes' ? Uint8Array : Int32Array;
};

interface Cursor {
  bytes: Uint8Array;
  position: number;
}

const MAX_TEXT_CHUNK_LENGTH = 4096;

export function decodeColumns<Schema extends PageSchema>(
  schema: Schema,
  bytes: Uint8Array,
): Columns<Schema> {
  const cursor = { bytes, position: 0 };
  // The columns share one buffer, because allocating a buffer takes longer than filling it.
  const values = new Int32Array(readLength(cursor, MAX_PAGE_BYTES));
  const columns: Record<string, Int32Array | Uint8Array> = {};
  let start = 0;
  for (const name in schema) {
    if (schema[name] === 'bytes') {
      columns[name] = readBytes(cursor);
      continue;
    }
    const column = values.subarray(start, (start += readLength(cursor, values.length - start)));
    if (schema[name] === 'sparse') readSparseColumn(cursor, column);
    else readVarints(cursor, column, schema[name] === 'delta');
    columns[name] = column;
  }
  return columns as Columns<Schema>;
}

/** Text is a column of UTF-16 code units, because Hermes has no native `TextDecoder`. */
export function decodeText(codeUnits: Int32Array, start: number, end: number): string {
  let text = '';
  for (let index = start; index < end; index += MAX_TEXT_CHUNK_LENGTH) {
    const chunk = codeUnits.subarray(index, Math.min(end, index + MAX_TEXT_CHUNK_LENGTH));
    text += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return text;
}

/** Returns a copy, so that a cached page does not keep the source's buffer alive. */
function readBytes(cursor: Cursor): Uint8Array {
  const length = readLength(cursor, cursor.bytes.length - cursor.position);
  return new Uint8Array(cursor.bytes.subarray(cursor.position, (cursor.position += length)));
}

function readSparseColumn(cursor: Cursor, column: Int32Array): void {
  const entryCount = readLength(cursor, column.length);
  const indices = new Int32Array(entryCount);
  const entries = new Int32Array(entryCount);
  readVarints(cursor, indices, true);
  readVarints(cursor, entries, true);
  for (let entry = 0; entry < entryCount; entry++) column[indices[entry]] = entries[entry];
}

const lengthBuffer = new Int32Array(1);

function readLength(cursor: Cursor, maxLength: number): number {
  readVarints(cursor, lengthBuffer, false);
  const length = lengthBuffer[0];
  if (length < 0 || length > maxLength) {
    throw new RangeError(`column length must be 0 to ${maxLength}, received ${length}`);
  }
  return length;
}

/**
 * This loop dominates a route with an empty cache. It makes no calls, and it multiplies instead of
 * shifting, which Hermes runs 40% faster.
 */
function readVarints(cursor: Cursor, values: Int32Array, isDelta: boolean): void {
  const bytes = cursor.bytes;
  let position = cursor.position;
  let sum = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    let byte = bytes[position++];
    let value = byte;
    // Subtracting 1 from a byte cancels the continuation bit of the byte before it.
    for (let weight = 128; byte > 127; weight *= 128) {
      byte = bytes[position++];
      value += (byte - 1) * weight;
    }
    values[index] = isDelta ? (sum += value & 1 ? (value + 1) * -0.5 : value * 0.5) : value;
  }
  if (position > bytes.length) throw new RangeError('column exceeds its page');
  cursor.position = position;
}
