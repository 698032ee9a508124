import { MANEUVER_TYPES, TURN_DIRECTIONS } from '@downwind/routing/route';

import { getGlyph } from '../../src/components/navigation/maneuverGlyphs';

function countDistinct(values: unknown[]) {
  return new Set(values.map((value) => JSON.stringify(value))).size;
}

it('has a different glyph for each maneuver type', () => {
  expect(countDistinct(MANEUVER_TYPES.map((type) => getGlyph({ type, direction: 'right' })))).toBe(
    MANEUVER_TYPES.length,
  );
});

it.each(['turn', 'roundabout'] as const)('has a different %s for each direction', (type) => {
  expect(countDistinct(TURN_DIRECTIONS.map((direction) => getGlyph({ type, direction })))).toBe(
    TURN_DIRECTIONS.length,
  );
});

it.each(['turn', 'fork', 'onRamp', 'offRamp', 'merge', 'uTurn'] as const)(
  'mirrors the right %s for the left',
  (type) => {
    expect(getGlyph({ type, direction: 'left' })).toEqual({
      ...getGlyph({ type, direction: 'right' }),
      isMirrored: true,
    });
  },
);

it('draws a left exit in left-hand traffic as the mirror of a right exit', () => {
  expect(getGlyph({ type: 'roundabout', direction: 'left', isClockwise: true })).toEqual({
    ...getGlyph({ type: 'roundabout', direction: 'right' }),
    isMirrored: true,
  });
});
