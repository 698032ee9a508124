import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { PbfWriter } from 'pbf';
import { describe, expect, it } from 'vitest';

import { BuildError, encodeOsmPbf, type OsmData, readOsmPbf } from '../src/index.js';
import { runInTemporaryDirectory, writeTemporaryFile } from './support/fixture.js';

const data: OsmData = {
  bbox: [-1.5, 49, 9, 50.25],
  timestampS: 1_700_000_000,
  nodes: [
    { id: 1, lat: 49.1234567, lon: -1.25, tags: { name: 'Üsküdar' } },
    { id: 13_447_732_579, lat: 50, lon: 8.5 },
  ],
  ways: [{ id: 5, nodeIds: [13_447_732_579, 1], tags: { highway: 'track' } }],
  relations: [{ id: 7, members: [{ type: 'way', id: 5, role: 'from' }], tags: { type: 'route' } }],
};
const fileBytes = new Uint8Array(encodeOsmPbf(data));
const headerBytes = encodeOsmPbf({ nodes: [], ways: [], relations: [] });

function readBytes(bytes: Uint8Array): OsmData {
  return runInTemporaryDirectory((directory) => {
    const result: OsmData = { nodes: [], ways: [], relations: [] };
    const header = readOsmPbf(writeTemporaryFile(directory, 'input.osm.pbf', bytes), {
      onNode: (id, lat, lon, tags) => result.nodes.push({ id, lat, lon, tags }),
      onWay: (way) => result.ways.push(way),
      onRelation: (relation) => result.relations.push(relation),
    });
    return { ...header, ...result };
  });
}

function encodeFields(fields: [number, Uint8Array | number | string][]) {
  const writer = new PbfWriter();
  for (const [field, value] of fields) {
    if (typeof value === 'number') writer.writeVarintField(field, value);
    else writer.writeBytesField(field, Buffer.from(value));
  }
  return writer.finish();
}

/** A file whose only data blob has `content` in `blobField`: 1 is raw, 3 is zlib. */
function createFile(content: Uint8Array, blobField = 1) {
  const blob = encodeFields([[blobField, content]]);
  const header = encodeFields([
    [1, 'OSMData'],
    [3, blob.length],
  ]);
  return Buffer.concat([headerBytes, Uint8Array.of(0, 0, 0, header.length), header, blob]);
}

function expectResultOrBuildError(bytes: Uint8Array) {
  try {
    readBytes(bytes);
  } catch (error) {
    expect(error).toBeInstanceOf(BuildError);
    expect(error).toHaveProperty('message', expect.stringMatching(/input\.osm\.pbf: [^\n]+$/));
  }
}

describe('readOsmPbf', () => {
  it('reads what encodeOsmPbf wrote', () => {
    expect(readBytes(fileBytes)).toEqual(data);
  });

  it('reads a plain node with metadata from an uncompressed block', () => {
    const metadata = encodeFields([[1, 12]]);
    // Signed fields are zigzag encoded, which doubles a positive value.
    const node = encodeFields([
      [1, 2 * 42],
      [4, metadata],
      [8, 2 * 500_000_000],
      [9, 2 * 85_000_000],
    ]);
    const block = encodeFields([[2, encodeFields([[1, node]])]]);
    expect(readBytes(createFile(block)).nodes).toEqual([{ id: 42, lat: 50, lon: 8.5 }]);
  });

  it('rejects OSM XML', () => {
    expect(() => readBytes(Buffer.from('<?xml version="1.0"?><osm></osm>'))).toThrow(
      'input.osm.pbf: Not an OpenStreetMap PBF file',
    );
  });

  it('names the command for two concatenated files', () => {
    expect(() => readBytes(Buffer.concat([fileBytes, fileBytes]))).toThrow('"osmium merge"');
  });

  it('rejects a truncated file', () => {
    expect(() => readBytes(fileBytes.subarray(0, -5))).toThrow('file is truncated');
  });

  it('rejects an unsupported compression', () => {
    expect(() => readBytes(createFile(Uint8Array.of(1), 7))).toThrow(
      'unsupported block compression',
    );
  });

  it('rejects a block that inflates beyond the limit of the format', () => {
    expect(() => readBytes(createFile(deflateSync(new Uint8Array(2 ** 26)), 3))).toThrow(
      BuildError,
    );
  });

  it('survives a changed byte', () => {
    const position = fc.noBias(fc.nat(fileBytes.length - 1));
    const property = fc.property(position, fc.nat(255), (index, value) =>
      expectResultOrBuildError(fileBytes.with(index, value)),
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('survives arbitrary fields in an element', () => {
    const value = fc.oneof(fc.uint8Array(), fc.maxSafeInteger());
    const fields = fc.array(fc.tuple(fc.integer({ min: 1, max: 10 }), value));
    const elementField = fc.integer({ min: 1, max: 4 });
    const property = fc.property(
      elementField,
      fields,
      fc.uint8Array(),
      (field, content, suffix) => {
        const group = encodeFields([[field, Buffer.concat([encodeFields(content), suffix])]]);
        expectResultOrBuildError(createFile(encodeFields([[2, group]])));
      },
    );
    fc.assert(property, { seed: 2, numRuns: 1000 });
  });

  it('rejects a skipped field whose length points backward', () => {
    // Field 15 with a ten-byte length of -11, which is the distance back to its own tag.
    const block = Uint8Array.of(0x7a, 0xf5, ...new Array(8).fill(0xff), 0x01);
    expect(() => readBytes(createFile(block))).toThrow(BuildError);
  });
});
