import {
  type Column,
  COLUMN_TYPE_BITS,
  COLUMN_TYPES,
  getWordCount,
  MAX_ZERO_COLUMN_LENGTH,
  type PageSchema,
  WORD_BYTES,
  ZERO_COLUMN_TYPE,
} from '@downwind/routing/format';

export type PageColumns<Schema> = {
  -readonly [Name in keyof Schema]: Schema[Name] extends 'scalar' ? number : number[];
};

interface Field {
  word: number;
  values?: Column;
}

export function createColumns<Schema extends PageSchema>(schema: Schema): PageColumns<Schema> {
  const columns: Record<string, number | number[]> = {};
  for (const name in schema) columns[name] = schema[name] === 'scalar' ? 0 : [];
  return columns as PageColumns<Schema>;
}

/** The inverse of the reader's `readColumns`. */
export function encodeColumns<Schema extends PageSchema>(
  schema: Schema,
  columns: PageColumns<Schema>,
): Int32Array {
  const fields = Object.keys(schema).map((name) => encodeField(columns[name]));
  const wordCounts = fields.map(({ values }) => getWordCount(values?.byteLength ?? 0));
  const words = new Int32Array(wordCounts.reduce((sum, count) => sum + count, fields.length));
  const bytes = new Uint8Array(words.buffer);
  let wordIndex = fields.length;
  fields.forEach(({ word, values }, index) => {
    words[index] = word;
    if (values) bytes.set(new Uint8Array(values.buffer), wordIndex * WORD_BYTES);
    wordIndex += wordCounts[index];
  });
  return words;
}

export function appendCodeUnits(column: number[], text: string): void {
  for (let index = 0; index < text.length; index++) column.push(text.charCodeAt(index));
}

/** A column gets the first type that holds all of its values. */
function encodeField(field: number | number[]): Field {
  if (typeof field === 'number') return { word: field };
  const lengthBits = field.length << COLUMN_TYPE_BITS;
  let [min, max] = [0, 0];
  for (const value of field) {
    if (value < min) min = value;
    else if (value > max) max = value;
  }
  if (min === max && field.length <= MAX_ZERO_COLUMN_LENGTH) {
    return { word: lengthBits | ZERO_COLUMN_TYPE };
  }
  const type = COLUMN_TYPES.findIndex((ColumnType) => {
    const [storedMin, storedMax] = ColumnType.of(min, max);
    return storedMin === min && storedMax === max;
  });
  if (type < 0) throw new RangeError(`values must fit 32 bits, received ${min} to ${max}`);
  return { word: lengthBits | type, values: new COLUMN_TYPES[type](field) };
}
