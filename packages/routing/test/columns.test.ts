import fc from 'fast-check';
import { expect, it } from 'vitest';

import { decodeColumns } from '../src/format/columns.js';

const SCHEMA = { first: 'unsigned', second: 'delta', third: 'sparse' } as const;

it('decodes each encoding', () => {
  const first = [2, 5, 0xac, 0x02];
  const second = [3, 20, 3, 0x80, 0x01];
  const third = [4, 1, 4, 13];
  expect(decodeColumns(SCHEMA, Uint8Array.of(9, ...first, ...second, ...third))).toEqual({
    first: Int32Array.of(5, 300),
    second: Int32Array.of(10, 8, 72),
    third: Int32Array.of(0, 0, -7, 0),
  });
});

it('rejects a page that declares a huge number of values', () => {
  expect(() => decodeColumns(SCHEMA, Uint8Array.of(0xff, 0xff, 0xff, 0xff, 0x07))).toThrow(
    'column length must be 0 to 16777216, received 2147483647',
  );
});

it('decodes arbitrary bytes or throws a RangeError', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 64, size: 'max' }), (bytes) => {
    try {
      decodeColumns(SCHEMA, bytes);
    } catch (error) {
      expect(error).toBeInstanceOf(RangeError);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
