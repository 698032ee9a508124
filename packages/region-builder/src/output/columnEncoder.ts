import {
  type ColumnEncoding,
  PAGE_ALIGNMENT_BYTES,
  type PageSchema,
} from '@downwind/routing/format';
import { PbfWriter } from 'pbf';

export type PageColumns<Schema> = {
  -readonly [Name in keyof Schema]: Schema[Name] extends 'bytes' ? Uint8Array : number[];
};

const INITIAL_PAGE_BYTES = 4096;

export function createColumns<Schema extends PageSchema>(schema: Schema): PageColumns<Schema> {
  const columns: Record<string, number[] | Uint8Array> = {};
  for (const name in schema) columns[name] = schema[name] === 'bytes' ? new Uint8Array(0) : [];
  return columns as PageColumns<Schema>;
}

/** The inverse of the reader's `decodeColumns`, padded with zeros to the page alignment. */
export function encodeColumns<Schema extends PageSchema>(
  schema: Schema,
  columns: PageColumns<Schema>,
): Uint8Array {
  const writer = new PbfWriter(new Uint8Array(INITIAL_PAGE_BYTES));
  const entries = Object.keys(schema).map((name) => ({
    encoding: schema[name],
    values: columns[name] as number[] | Uint8Array,
  }));
  writer.writeVarint(
    entries.reduce((count, { values }) => count + (Array.isArray(values) ? values.length : 0), 0),
  );
  for (const { encoding, values } of entries) {
    if (Array.isArray(values)) writeColumn(writer, values, encoding);
    else writer.writeBytes(values);
  }
  while (writer.pos % PAGE_ALIGNMENT_BYTES !== 0) writer.writeVarint(0);
  return writer.finish();
}

export function appendCodeUnits(column: number[], text: string): void {
  for (let index = 0; index < text.length; index++) column.push(text.charCodeAt(index));
}

function writeColumn(writer: PbfWriter, values: number[], encoding: ColumnEncoding): void {
  writer.writeVarint(values.length);
  if (encoding === 'sparse') writeSparseValues(writer, values);
  else if (encoding === 'delta') writeDeltas(writer, values);
  else for (const value of values) writer.writeVarint(value);
}

function writeSparseValues(writer: PbfWriter, values: number[]): void {
  const indices = values.map((_, index) => index).filter((index) => values[index] !== 0);
  const entries = indices.map((index) => values[index]);
  writer.writeVarint(indices.length);
  writeDeltas(writer, indices);
  writeDeltas(writer, entries);
}

function writeDeltas(writer: PbfWriter, values: number[]): void {
  let previous = 0;
  for (const value of values) {
    writer.writeSVarint(value - previous);
    previous = value;
  }
}
