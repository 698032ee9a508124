import {
  createMemoryByteSource,
  openRegionPackage,
  PROFILES,
  type RegionPackage,
  RegionPackageError,
} from '@downwind/routing';
import {
  PAGE_REFERENCE,
  PAGE_REFERENCE_BYTES,
  PREAMBLE,
  PREAMBLE_BYTES,
} from '@downwind/routing/format';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildPackageBytes, createOsmData, createRequest, openBytes } from './support/fixture.js';
import { createRandom, createRandomNetwork } from './support/randomNetwork.js';
import { catchRoutingError } from './support/routeChecks.js';

const bytes = buildPackageBytes(createOsmData(createRandomNetwork(20, createRandom(3))));

function runQueries(region: RegionPackage) {
  return JSON.stringify([
    region.info,
    region.findLines(region.info.bbox),
    PROFILES.map((profile) =>
      catchRoutingError(() => region.findRoute(createRequest([50, 30], [3700, 3650], { profile }))),
    ),
  ]);
}

const expectedResults = runQueries(openBytes(bytes));

function createCountingSource() {
  const source = createMemoryByteSource('fixture.db', bytes);
  const counter = { readCount: 0 };
  function readBytes(offset: number, length: number) {
    counter.readCount++;
    return source.readBytes(offset, length);
  }
  return { source: { ...source, readBytes }, counter };
}

describe('opening', () => {
  it('rejects a file of another type', () => {
    expect(() => openBytes(new Uint8Array(100))).toThrow(
      'fixture.db: Not a region package: wrong magic number',
    );
  });

  it('rejects an empty file', () => {
    expect(() => openBytes(new Uint8Array(0))).toThrow('fixture.db: Not a region package');
  });

  it('rejects another format version', () => {
    expect(() => openBytes(bytes.with(PREAMBLE.version, 3))).toThrow(
      'fixture.db: Unsupported region package version: expected 2, received 3',
    );
  });

  it('rejects a truncated file', () => {
    expect(() => openBytes(bytes.subarray(0, 1000))).toThrow(
      `fixture.db: Truncated region package: expected ${bytes.length} bytes, received 1000`,
    );
  });

  it('reads only the preamble, the header reference and the header', () => {
    const { source, counter } = createCountingSource();
    openRegionPackage(source);
    expect(counter.readCount).toBe(3);
  });

  it('reads a page beyond 4 GiB', () => {
    const gapBytes = 5 * 2 ** 30;
    const preamble = Buffer.from(bytes.subarray(0, PREAMBLE_BYTES));
    const offsetPosition = PREAMBLE.headerReference + PAGE_REFERENCE.offset;
    preamble.writeDoubleLE(preamble.readDoubleLE(offsetPosition) + gapBytes, offsetPosition);
    preamble.writeDoubleLE(bytes.length + gapBytes, PREAMBLE.fileSize);
    const region = openRegionPackage({
      name: 'europe.db',
      byteLength: bytes.length + gapBytes,
      readBytes: (offset, length) =>
        (offset < PREAMBLE_BYTES ? preamble : bytes)
          .subarray(offset % gapBytes)
          .subarray(0, length),
    });
    expect(runQueries(region)).toBe(expectedResults);
  });

  it('reads from a buffer that is not aligned', () => {
    const unaligned = new Uint8Array([0, ...bytes]).subarray(1);
    expect(runQueries(openBytes(unaligned))).toBe(expectedResults);
  });
});

describe('the page cache', () => {
  function countRepeatedReads(cacheSizeBytes?: number) {
    const { source, counter } = createCountingSource();
    const region = openRegionPackage(source, { cacheSizeBytes });
    runQueries(region);
    counter.readCount = 0;
    runQueries(region);
    return counter.readCount;
  }

  it('serves a repeated query without reading', () => {
    expect(countRepeatedReads()).toBe(0);
  });

  it('evicts pages over its size', () => {
    expect(countRepeatedReads(10_000)).toBeGreaterThan(0);
  });

  it.each([0, 30_000])('gives the same results with a size of %i bytes', (cacheSizeBytes) => {
    const region = openRegionPackage(createCountingSource().source, { cacheSizeBytes });
    expect([runQueries(region), runQueries(region)]).toEqual([expectedResults, expectedResults]);
  });
});

describe('a corrupt package', () => {
  const position = fc.noBias(fc.nat(bytes.length - 1));

  function expectErrorOrSameResults(corruptBytes: Uint8Array) {
    let results;
    try {
      results = runQueries(openBytes(corruptBytes));
    } catch (error) {
      expect(error).toBeInstanceOf(RegionPackageError);
      expect(error).toHaveProperty('message', expect.stringMatching(/^fixture\.db: /));
      return;
    }
    expect(results).toBe(expectedResults);
  }

  it('never gives a wrong result after a changed byte', () => {
    const property = fc.property(position, fc.integer({ min: 1, max: 255 }), (index, mask) =>
      expectErrorOrSameResults(bytes.with(index, bytes[index] ^ mask)),
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('never gives a wrong result after a changed bit of the preamble', () => {
    for (let bit = 0; bit < 8 * PREAMBLE_BYTES; bit++) {
      expectErrorOrSameResults(bytes.with(bit >> 3, bytes[bit >> 3] ^ (1 << (bit & 7))));
    }
  });

  it('never gives a wrong result after a zeroed range', () => {
    const property = fc.property(position, fc.nat(4096), (start, length) =>
      expectErrorOrSameResults(bytes.slice().fill(0, start, start + length)),
    );
    fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('never gives a wrong result after a misplaced range', () => {
    const property = fc.property(position, fc.integer({ min: 1, max: 64 }), (start, count) => {
      const length = count * PAGE_REFERENCE_BYTES;
      expectErrorOrSameResults(bytes.slice().copyWithin(start + length, start, start + length));
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});
