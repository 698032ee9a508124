import { MAX_ZERO_COLUMN_LENGTH, readColumns } from '@downwind/routing/format';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { encodeColumns } from '../src/output/columnEncoder.js';

const SCHEMA = { first: 'column', base: 'scalar', second: 'column' } as const;

function encodeAndRead(page: { first: number[]; base: number; second: number[] }) {
  const { first, base, second } = readColumns(SCHEMA, encodeColumns(SCHEMA, page));
  return { first: [...first], base, second: [...second] };
}

it('keeps the values at the limits of each column type', () => {
  const limits = [0, 255, 256, -1, 32_767, 32_768, -32_768, -32_769, 65_535, 65_536, 2 ** 31 - 1];
  const column = fc.array(fc.constantFrom(...limits), { maxLength: 3 });
  const property = fc.property(column, fc.integer(), column, (first, base, second) => {
    expect(encodeAndRead({ first, base, second })).toEqual({ first, base, second });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('keeps a column of zeros that is longer than the reader can supply', () => {
  const page = { first: new Array(MAX_ZERO_COLUMN_LENGTH + 1).fill(0), base: 0, second: [] };
  expect(encodeAndRead(page)).toEqual(page);
});

it('rejects a value beyond 32 bits', () => {
  expect(() => encodeAndRead({ first: [2 ** 31], base: 0, second: [] })).toThrow(
    'values must fit 32 bits, received 0 to 2147483648',
  );
});
