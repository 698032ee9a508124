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

const SIGNATURE_BYTES = 32;
const INFLATE_CHUNK_BYTES = 256 * 1024;

/** Streams the elements of an `.osm.pbf` file to `visitor`. Throws a `BuildError` if it is invalid. */
export function readOsmPbf(path: string, visitor: OsmVisitor): OsmHeader {
  const source = openFileByteSource(path);
  let offset = 0;
  try {
    assertPbfSignature(source);
    const headerBlob = readBlob(source, offset);
    const header = decodeHeader(headerBlob);
    offset = headerBlob.endOffset;
    while (offset < source.byteLength) {
      const blob = readBlob(source, offset);
      if (blob.type !== DATA_BLOB_TYPE) {
        throw new Error(`block type is not ${DATA_BLOB_TYPE}; join files with "osmium merge"`);
      }
      visitPrimitiveBlock(blob.bytes, visitor);
      offset = blob.endOffset;
      visitor.onProgress?.(offset / source.byteLength);
    }
    return header;
  } catch (error) {
    if (error instanceof BuildError || !(error instanceof Error)) throw error;
    throw new BuildError(`${path}: Cannot read the block at byte ${offset}: ${error.message}`, {
      cause: error,
    });
  } finally {
    source.close();
  }
}

/** The format has no magic number, but its first block header starts with the block's type. */
function assertPbfSignature(source: ByteSource): void {
  if (Buffer.from(source.readBytes(0, SIGNATURE_BYTES)).includes(HEADER_BLOB_TYPE)) return;
  throw new BuildError(
    `${source.name}: Not an OpenStreetMap PBF file; download the .osm.pbf file, or convert OSM XML with "osmium cat"`,
  );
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
