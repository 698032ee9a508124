import { inflateSync } from 'node:zlib';

import type { BoundingBox, ByteSource } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';

import { BuildError } from '../buildError.js';
import { MessageReader } from './messageReader.js';
import type { OsmHeader, OsmVisitor } from './osmTypes.js';
import {
  BLOB,
  BLOB_HEADER,
  BLOB_HEADER_LENGTH_BYTES,
  DATA_BLOB_TYPE,
  HEADER_BBOX,
  HEADER_BLOB_TYPE,
  HEADER_BLOCK,
  MAX_BLOB_BYTES,
  MAX_BLOB_HEADER_BYTES,
  NANODEGREES_PER_DEGREE,
  SUPPORTED_FEATURES,
} from './pbfSchema.js';
import { visitPrimitiveBlock } from './primitiveBlock.js';

interface Blob {
  type: string;
  bytes: Uint8Array;
  endOffset: number;
}

const INFLATE_CHUNK_BYTES = 256 * 1024;

/** Streams the elements of an `.osm.pbf` file to `visitor`. Throws a `BuildError` if it is invalid. */
export function readOsmPbf(path: string, visitor: OsmVisitor): OsmHeader {
  const source = openFileByteSource(path);
  let offset = 0;
  try {
    const headerBlob = readBlob(source, offset);
    const header = decodeHeader(headerBlob);
    offset = headerBlob.endOffset;
    while (offset < source.byteLength) {
      const blob = readBlob(source, offset);
      if (blob.type !== DATA_BLOB_TYPE) throw new Error(`block type is not ${DATA_BLOB_TYPE}`);
      visitPrimitiveBlock(blob.bytes, visitor);
      offset = blob.endOffset;
      visitor.onProgress?.(offset / source.byteLength);
    }
    return header;
  } catch (error) {
    if (error instanceof BuildError || !(error instanceof Error)) throw error;
    const summary =
      offset === 0 ? 'Not an OpenStreetMap PBF file' : `Invalid block at byte ${offset}`;
    throw new BuildError(`${path}: ${summary}: ${error.message}`, { cause: error });
  } finally {
    source.close();
  }
}

function readRange(source: ByteSource, offset: number, length: number): Uint8Array {
  if (offset + length > source.byteLength) {
    throw new Error(
      `file is truncated: expected ${offset + length} bytes, received ${source.byteLength}`,
    );
  }
  return source.readBytes(offset, length);
}

function assertSize(name: string, size: number, maxSize: number): void {
  if (!(size > 0 && size <= maxSize)) {
    throw new Error(`${name} must be 1 to ${maxSize} bytes, received ${size}`);
  }
}

function readBlob(source: ByteSource, offset: number): Blob {
  const headerSize = Buffer.from(
    readRange(source, offset, BLOB_HEADER_LENGTH_BYTES),
  ).readUint32BE();
  assertSize('block header size', headerSize, MAX_BLOB_HEADER_BYTES);
  const headerOffset = offset + BLOB_HEADER_LENGTH_BYTES;
  const reader = new MessageReader(readRange(source, headerOffset, headerSize));
  let type = '';
  let dataSize = 0;
  for (let field; (field = reader.nextField());) {
    if (field === BLOB_HEADER.type) type = reader.readText();
    else if (field === BLOB_HEADER.dataSize) dataSize = reader.readVarint();
  }
  assertSize('block size', dataSize, MAX_BLOB_BYTES);
  const dataOffset = headerOffset + headerSize;
  const bytes = decompressBlob(readRange(source, dataOffset, dataSize));
  return { type, bytes, endOffset: dataOffset + dataSize };
}

function decompressBlob(bytes: Uint8Array): Uint8Array {
  const reader = new MessageReader(bytes);
  for (let field; (field = reader.nextField());) {
    if (field === BLOB.raw) return reader.readField();
    if (field === BLOB.zlibData) {
      const options = { maxOutputLength: MAX_BLOB_BYTES, chunkSize: INFLATE_CHUNK_BYTES };
      const { buffer, byteOffset, length } = inflateSync(reader.readField(), options);
      return new Uint8Array(buffer, byteOffset, length);
    }
  }
  throw new Error('unsupported block compression: expected zlib or none');
}

function decodeHeader(blob: Blob): OsmHeader {
  if (blob.type !== HEADER_BLOB_TYPE) throw new Error(`first block is not ${HEADER_BLOB_TYPE}`);
  const header: OsmHeader = {};
  const reader = new MessageReader(blob.bytes);
  for (let field; (field = reader.nextField());) {
    if (field === HEADER_BLOCK.bbox) header.bbox = decodeBoundingBox(reader.readField());
    else if (field === HEADER_BLOCK.timestamp) header.timestampS = reader.readVarint();
    else if (field === HEADER_BLOCK.requiredFeature) assertFeatureSupported(reader.readText());
  }
  return header;
}

function assertFeatureSupported(feature: string): void {
  if (!SUPPORTED_FEATURES.includes(feature)) {
    throw new Error(`unsupported required feature ${JSON.stringify(feature)}`);
  }
}

function decodeBoundingBox(bytes: Uint8Array): BoundingBox {
  const reader = new MessageReader(bytes);
  const fields: number[] = [
    HEADER_BBOX.west,
    HEADER_BBOX.south,
    HEADER_BBOX.east,
    HEADER_BBOX.north,
  ];
  const bbox: BoundingBox = [0, 0, 0, 0];
  for (let field; (field = reader.nextField());) {
    if (fields.includes(field)) {
      bbox[fields.indexOf(field)] = reader.readSVarint() / NANODEGREES_PER_DEGREE;
    }
  }
  return bbox;
}
