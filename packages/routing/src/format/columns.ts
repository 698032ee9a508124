/**
 * A page is one 32-bit word per field of its schema, followed by the values of its columns. The
 * word of a `scalar` is its value. The word of a `column` is `length << COLUMN_TYPE_BITS | type`.
 * Values have a fixed width, so a column is a view of the page's bytes and needs no decoding.
 */
export type PageSchema = Record<string, 'scalar' | 'column'>;
export type Column = Uint8Array | Int16Array | Uint16Array | Int32Array;
export type Columns<Schema> = {
  [Name in keyof Schema]: Schema[Name] extends 'scalar' ? number : Column;
};

type ColumnConstructor = new (buffer: ArrayBufferLike, offset: number, length: number) => Column;

/** A column's type is an index into this list, or `ZERO_COLUMN_TYPE`. */
export const COLUMN_TYPES = [Uint8Array, Int16Array, Uint16Array, Int32Array] as const;
export const COLUMN_TYPE_BITS = 3;

/** A column of this type has only zeros, and takes no bytes. */
export const ZERO_COLUMN_TYPE = COLUMN_TYPES.length;
export const MAX_ZERO_COLUMN_LENGTH = 4096;
const ZEROS = new ArrayBuffer(MAX_ZERO_COLUMN_LENGTH);

export const WORD_BYTES = 4;
const MAX_TEXT_CHUNK_LENGTH = 4096;

/** Each column starts at a word boundary. */
export function getWordCount(byteLength: number): number {
  return Math.ceil(byteLength / WORD_BYTES);
}

/** Throws a `RangeError` if `words` does not fit the schema. */
export function readColumns<Schema extends PageSchema>(
  schema: Schema,
  words: Int32Array,
): Columns<Schema> {
  const names = Object.keys(schema);
  const { buffer, byteOffset } = words;
  const columns: Record<string, number | Column> = {};
  let wordIndex = names.length;
  for (let field = 0; field < names.length; field++) {
    const name = names[field];
    const word = words[field];
    if (schema[name] === 'scalar') {
      columns[name] = word;
      continue;
    }
    const type = word & ((1 << COLUMN_TYPE_BITS) - 1);
    const length = word >> COLUMN_TYPE_BITS;
    if (type >= ZERO_COLUMN_TYPE) {
      columns[name] = new Uint8Array(ZEROS, 0, length);
      continue;
    }
    const ColumnType: ColumnConstructor = COLUMN_TYPES[type];
    columns[name] = new ColumnType(buffer, byteOffset + wordIndex * WORD_BYTES, length);
    wordIndex += getWordCount(length * COLUMN_TYPES[type].BYTES_PER_ELEMENT);
  }
  if (wordIndex !== words.length) {
    throw new RangeError(`page length must be ${wordIndex} words, received ${words.length}`);
  }
  return columns as Columns<Schema>;
}

/** Text is a column of UTF-16 code units, because Hermes has no native `TextDecoder`. */
export function decodeText(codeUnits: Column, start: number, end: number): string {
  let text = '';
  for (let index = start; index < end; index += MAX_TEXT_CHUNK_LENGTH) {
    const chunk = codeUnits.subarray(index, Math.min(end, index + MAX_TEXT_CHUNK_LENGTH));
    text += Reflect.apply(String.fromCharCode, undefined, chunk);
  }
  return text;
}
