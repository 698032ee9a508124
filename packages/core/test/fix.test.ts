import { describe, expect, it } from 'vitest';
import { getFixAgeMs, getFreshness, getLastSeenMovement } from '../src';
import { createFix, START_TIME_MS } from './fixtures';

describe('age', () => {
  it('is never negative', () => {
    expect(getFixAgeMs(createFix(3_000), START_TIME_MS)).toBe(0);
  });

  it.each([
    [60_000, 'live'],
    [60_001, 'stale'],
    [600_000, 'stale'],
    [600_001, 'noRecentUpdate'],
  ])('of %i ms is %s', (ageMs, expected) => {
    expect(getFreshness(ageMs)).toBe(expected);
  });
});

describe('getLastSeenMovement', () => {
  it('gives speed and course of a stale fix', () => {
    expect(getLastSeenMovement(createFix(-61_000), START_TIME_MS)).toEqual({
      speedMs: 4,
      courseDeg: 90,
    });
  });

  it.each([
    ['is live', createFix(0)],
    ['has landed', createFix(-61_000, { isLanded: true })],
    ['stands still', createFix(-61_000, { speedMs: 0.4 })],
    ['has no course', createFix(-61_000, { courseDeg: null })],
  ])('is null if the fix %s', (_name, fix) => {
    expect(getLastSeenMovement(fix, START_TIME_MS)).toBeNull();
  });
});
