import {
  type ColumnEncoding,
  type Columns,
  PAGE_ALIGNMENT_BYTES,
  type PageSchema,
} from '@downwind/routing/format';
import { PbfWriter } from 'pbf';

export type PageColumns<Schema> = Columns<Schema, number[]>;

export function createColumns<Schema extends PageSchema>(schema: Schema): PageColumns<Schema> {
  const columns: Record<string, number[]> = {};
  for (const name in schema) columns[name] = [];
  return columns as PageColumns<Schema>;
}

/** The inverse of the reader's `decodeColumns`, padded with zeros to the page alignment. */
export function encodeColumns<Schema extends PageSchema>(
  schema: Schema,
  columns: PageColumns<Schema>,
): Uint8Array {
  const writer = new PbfWriter(new Uint8Array(INITIAL_PAGE_BYTES));
  for (const name in schema) writeColumn(writer, columns[name], schema[name]);
  while (writer.pos % PAGE_ALIGNMENT_BYTES !== 0) writer.writeVarint(0);
  return writer.finish();
}

export function appendCodeUnits(column: number[], text: string): void {
  for (let index = 0; index < text.length; index++) column.push(text.charCodeAt(index));
}

const INITIAL_PAGE_BYTES = 4096;

function writeColumn(writer: PbfWriter, values: number[], encoding: ColumnEncoding): void {
  writer.writeVarint(values.length);
  if (encoding === 'sparse') {
    const indices: number[] = [];
    values.forEach((value, index) => value !== 0 && indices.push(index));
    const entries = indices.map((index) => values[index]);
    writeColumn(writer, indices, 'delta');
    writeColumn(writer, entries, 'delta');
    return;
  }
  let previous = 0;
  for (const value of values) {
    // The reader sums in 32 bits, so a difference may wrap around.
    if (encoding === 'delta') writer.writeSVarint((value - previous) | 0);
    else writer.writeVarint(value);
    previous = value;
  }
}
