import { SHARE_LIFETIME_MS } from '@downwind/core';
import { getDistanceM, toLatLon } from '@downwind/routing/geometry';
import { screen } from '@testing-library/react-native';

import { performAction, pressButton } from '../renderApp';
import { getReadout, renderPilotView } from './renderPilot';
import { getUploadedFixes, type FlightOptions } from './simulatedFlight';

const READOUT_LABELS = ['Altitude', 'Vertical speed', 'Speed', 'Track', 'GPS'];

async function renderInFlight(options?: FlightOptions) {
  const app = await renderPilotView();
  await app.flyFor(20, options);
  return { ...app, map: app.services.mapRenderer };
}

describe('readouts', () => {
  it('are blank, with a notice, before the first position', async () => {
    await renderPilotView();
    expect(screen.getByText('Waiting for GPS')).toBeVisible();
    expect(READOUT_LABELS.map(getReadout)).toEqual(['—', '—', '—', '—', '—']);
  });

  it('show a climb in metric units', async () => {
    await renderInFlight({ climbRateMs: 1.4, courseDeg: 74 });
    expect(READOUT_LABELS.map(getReadout)).toEqual([
      '528 m',
      '+1.4 m/s',
      '18 km/h',
      '074°',
      '±5 m',
    ]);
  });

  it('show a descent in aviation units', async () => {
    const { features } = await renderInFlight({ climbRateMs: -2, courseDeg: 74 });
    await performAction(() => features.settings.updateSettings({ units: 'aviation' }));
    expect(READOUT_LABELS.map(getReadout)).toEqual([
      '1509 ft',
      '−390 ft/min',
      '10 kt',
      '074°',
      '±16 ft',
    ]);
  });

  it('show no minus sign for a descent that rounds to zero', async () => {
    await renderInFlight({ climbRateMs: -0.02 });
    expect(getReadout('Vertical speed')).toBe('0.0 m/s');
  });

  it('show dashes for a missing altitude only', async () => {
    await renderInFlight({ altM: null });
    expect(READOUT_LABELS.map(getReadout)).toEqual(['—', '—', '18 km/h', '090°', '±5 m']);
  });

  it('warn of poor accuracy', async () => {
    await renderInFlight({ accuracyM: 240 });
    expect(screen.getByText('Poor GPS accuracy')).toBeVisible();
    expect(getReadout('GPS')).toBe('±240 m');
  });

  it('go blank when the GPS is lost', async () => {
    const { advanceBy } = await renderInFlight();
    await advanceBy(20_000);
    expect(screen.getByText('GPS signal lost')).toBeVisible();
    expect(READOUT_LABELS.map(getReadout)).toEqual(['—', '—', '—', '—', '—']);
  });
});

describe('map', () => {
  it('does not render while only the countdown ticks', async () => {
    const { map, advanceBy } = await renderInFlight();
    const { renderCount } = map;
    for (let second = 0; second < 10; second += 1) await advanceBy(1000);
    expect(screen.getByText('Sending · 3:59:30 left')).toBeVisible();
    expect(map.renderCount).toBe(renderCount);
  });

  it('draws the drift of the next 5 and 10 min', async () => {
    const { map } = await renderInFlight({ speedMs: 5 });
    const [origin, ...marks] = map.getLine('drift').map(([lon, lat]) => toLatLon([lon, lat]));
    expect(marks.map((mark) => Math.round(getDistanceM(origin, mark)))).toEqual([1500, 3000]);
  });

  it('greys the balloon and hides the drift when the GPS is lost', async () => {
    const { map, advanceBy } = await renderInFlight();
    await advanceBy(20_000);
    expect(map.getMarker('balloon')?.imageId).toBe('balloon-stale');
    expect(map.getLine('drift')).toEqual([]);
  });

  it.each([
    [0, 13],
    [2.5, 12.21],
    [10, 11.21],
  ])('at %d m/s has zoom %d on a screen 320 points wide', async (speedMs, expectedZoom) => {
    const { map } = await renderInFlight({ speedMs });
    expect(map.props.camera?.zoom).toBeCloseTo(expectedZoom);
  });

  it('stops following after a pan, until the pilot recenters', async () => {
    const { map } = await renderInFlight({ speedMs: 0 });
    await performAction(() => map.simulateUserPan());
    expect(map.props.camera).toBeNull();
    await pressButton('Center on balloon');
    expect(map.props.camera?.center).toEqual(map.getMarker('balloon')?.point);
  });
});

describe('Landed', () => {
  it('flags the balloon and hides the drift', async () => {
    const { map } = await renderInFlight();
    await pressButton('Landed');
    expect(map.getMarker('balloon')?.imageId).toBe('balloon-landed');
    expect(map.getLine('drift')).toEqual([]);
  });

  it('can be undone', async () => {
    const { services } = await renderInFlight();
    await pressButton('Landed');
    await pressButton('Undo landed');
    expect(getUploadedFixes(services).slice(-2)).toMatchObject([
      { isLanded: true },
      { isLanded: false },
    ]);
  });

  it('offers the text message', async () => {
    const { services } = await renderInFlight();
    expect(screen.queryByText('Send position by SMS')).toBeNull();
    await pressButton('Landed');
    await pressButton('Send position by SMS');
    expect(services.shareSheet.textMessages).toEqual([expect.stringMatching(/^Balloon landed /)]);
  });
});

describe('wind table', () => {
  it('explains itself while empty', async () => {
    await renderPilotView();
    expect(screen.getByText(/Each layer appears here/)).toBeVisible();
  });

  it('marks the current layer', async () => {
    await renderInFlight({ altM: 550, courseDeg: 74 });
    expect(
      screen.getByRole('group', { name: '500–600 m: 18 km/h toward 074°, You are here' }),
    ).toBeVisible();
  });
});

describe('share status', () => {
  it('says that uploads are queued', async () => {
    const { services, flyFor } = await renderInFlight();
    services.fakeRelay.setOnline(false);
    await flyFor(5);
    expect(screen.getByText(/^Queued \(offline\) · /)).toBeVisible();
  });

  it('warns before the expiry', async () => {
    const { jumpBy } = await renderPilotView();
    await jumpBy(SHARE_LIFETIME_MS - 10 * 60_000);
    expect(screen.getByText('Share expires in 10 min')).toBeVisible();
  });

  it('replaces the instruments at expiry', async () => {
    const { jumpBy } = await renderInFlight();
    await jumpBy(SHARE_LIFETIME_MS);
    expect(screen.getByText('Share expired – start a new one')).toBeVisible();
  });
});

it('keeps the screen on only while it is open', async () => {
  const { services } = await renderPilotView();
  expect(services.device.keepAwakeCount).toBe(1);
  await pressButton('Back');
  expect(services.device.keepAwakeCount).toBe(0);
});
