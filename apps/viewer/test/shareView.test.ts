import { describe, expect, it } from 'vitest';
import { createFix, START_TIME_MS } from '../../../packages/core/test/fixtures';
import { selectView } from '../src/shareView';

function getView(shareOverrides, textMessageFix = null) {
  const share = { status: 'active', connection: 'online', fix: null, trail: [], ...shareOverrides };
  return selectView(share, textMessageFix, START_TIME_MS);
}

it.each([
  ['loading', 'connecting', 'loading'],
  ['loading', 'offline', 'unreachable'],
  ['active', 'online', 'waiting'],
  ['active', 'offline', 'unreachable'],
  ['ended', 'offline', 'ended'],
])('without a fix, %s and %s is shown as %s', (status, connection, expected) => {
  expect(getView({ status, connection }).kind).toBe(expected);
});

describe('a position from a text message', () => {
  const textMessageFix = createFix(-10_000);

  it.each([
    ['without a connection', { status: 'loading', connection: 'offline' }],
    ['after the share has ended', { status: 'ended' }],
    ['in preference to an older live fix', { fix: createFix(-11_000) }],
  ])('is shown %s', (_name, share) => {
    expect(getView(share, textMessageFix)).toMatchObject({ source: 'textMessage', ageMs: 10_000 });
  });

  it('is replaced by a live fix of the same time', () => {
    expect(getView({ fix: createFix(-10_000) }, textMessageFix).source).toBe('relay');
  });

  it('has no drift', () => {
    expect(getView({}, textMessageFix).drift).toBeNull();
  });

  it('is hidden 4 hours after its time', () => {
    expect(getView({ status: 'ended' }, createFix(-4 * 3_600_000)).kind).toBe('ended');
  });
});
