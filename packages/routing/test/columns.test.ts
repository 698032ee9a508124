import fc from 'fast-check';
import { expect, it } from 'vitest';

import { COLUMN_TYPE_BITS, readColumns, ZERO_COLUMN_TYPE } from '../src/format/columns.js';

const SCHEMA = { base: 'scalar', first: 'column', second: 'column' } as const;
const [UINT8, INT16, UINT16, INT32] = [0, 1, 2, 3];

function createColumnWord(length: number, type: number) {
  return (length << COLUMN_TYPE_BITS) | type;
}

it('reads each column from the next word boundary', () => {
  const fields = [-7, createColumnWord(2, UINT8), createColumnWord(1, INT32)];
  expect(readColumns(SCHEMA, Int32Array.of(...fields, 0x0905, -70_000))).toEqual({
    base: -7,
    first: Uint8Array.of(5, 9),
    second: Int32Array.of(-70_000),
  });
});

it('tells signed from unsigned 16-bit columns', () => {
  const fields = [0, createColumnWord(1, INT16), createColumnWord(1, UINT16)];
  const { first, second } = readColumns(SCHEMA, Int32Array.of(...fields, 0xffff, 0xffff));
  expect([first[0], second[0]]).toEqual([-1, 65_535]);
});

it('reads a column of zeros that has no bytes', () => {
  const fields = [0, createColumnWord(3, ZERO_COLUMN_TYPE), createColumnWord(0, UINT8)];
  expect(readColumns(SCHEMA, Int32Array.from(fields)).first).toEqual(Uint8Array.of(0, 0, 0));
});

it('rejects a column that reaches into the bytes after its page', () => {
  const file = Int32Array.of(0, createColumnWord(2, INT32), createColumnWord(0, UINT8), 1, 2);
  expect(() => readColumns(SCHEMA, file.subarray(0, 4))).toThrow(
    'page length must be 5 words, received 4',
  );
});

it('reads arbitrary words or throws a RangeError', () => {
  const word = fc.oneof(fc.integer(), fc.nat(64));
  const property = fc.property(fc.array(word, { maxLength: 8 }), (words) => {
    try {
      readColumns(SCHEMA, Int32Array.from(words));
    } catch (error) {
      expect(error).toBeInstanceOf(RangeError);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
