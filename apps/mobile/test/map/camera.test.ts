import { getCameraMove } from '../../src/components/map/camera';
import { ORIGIN } from './mapFixtures';

const PHONE = { width: 390, height: 844 };
const EDGES = { top: 100, right: 0, bottom: 120, left: 0 };

/** Where a north-up camera draws a point, computed independently of the code under test. */
function projectPoint(point, move, size) {
  const worldSize = 512 * 2 ** move.zoom;
  const getY = (lat) => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  const { top, right, bottom, left } = move.padding;
  return {
    x: (left + size.width - right) / 2 + ((point.lon - move.center.lon) / 360) * worldSize,
    y: (top + size.height - bottom) / 2 - (getY(point.lat) - getY(move.center.lat)) * worldSize,
  };
}

function getFollowMove(speedMs: number, edges = EDGES) {
  return getCameraMove({ mode: 'follow', point: ORIGIN, headingDeg: 80, speedMs }, edges, PHONE)!;
}

describe('fit', () => {
  it.each([
    ['north', { lat: 50.05, lon: 9.001 }],
    ['east', { lat: 50.001, lon: 9.2 }],
    ['far southwest', { lat: 46, lon: 2 }],
  ])('keeps a balloon to the %s clear of the header and the sheet', (_, balloon) => {
    const edges = { ...EDGES, bottom: 330 };
    const move = getCameraMove({ mode: 'fit', points: [ORIGIN, balloon] }, edges, PHONE);

    for (const { x, y } of [ORIGIN, balloon].map((point) => projectPoint(point, move, PHONE))) {
      expect(x).toBeGreaterThan(24);
      expect(x).toBeLessThan(PHONE.width - 24);
      expect(y).toBeGreaterThan(edges.top + 62);
      expect(y).toBeLessThan(PHONE.height - edges.bottom - 20);
    }
  });

  it('limits the zoom level for a single point', () => {
    expect(getCameraMove({ mode: 'fit', points: [ORIGIN] }, EDGES, PHONE)?.zoom).toBe(15.5);
  });

  it('leaves the camera alone with no points', () => {
    expect(getCameraMove({ mode: 'fit', points: [] }, EDGES, PHONE)).toBeNull();
  });

  it('frames the short way across the antimeridian', () => {
    const points = [
      { lat: -17, lon: 179.99 },
      { lat: -17, lon: -179.99 },
    ];

    expect(getCameraMove({ mode: 'fit', points }, EDGES, PHONE)?.zoom).toBeGreaterThan(12);
  });

  it('keeps a visible area when the sheet covers nearly the whole map', () => {
    const points = [ORIGIN, { lat: 50.01, lon: 9 }];
    const { padding } = getCameraMove({ mode: 'fit', points }, { ...EDGES, bottom: 800 }, PHONE)!;

    expect(padding.top + padding.bottom).toBeLessThan(PHONE.height);
  });
});

describe('follow', () => {
  it('turns heading up with a pitch of 45 degrees', () => {
    expect(getFollowMove(10)).toMatchObject({ headingDeg: 80, pitchDeg: 45 });
  });

  it('draws the vehicle three quarters down the screen', () => {
    expect(projectPoint(ORIGIN, getFollowMove(10), PHONE).y).toBeCloseTo(PHONE.height * 0.75);
  });

  it('keeps the vehicle above a tall sheet', () => {
    const move = getFollowMove(10, { ...EDGES, bottom: 400 });

    expect(projectPoint(ORIGIN, move, PHONE).y).toBeLessThan(PHONE.height - 400 - 32);
  });

  it('zooms out as the speed grows', () => {
    expect(getFollowMove(25).zoom).toBeLessThan(getFollowMove(5).zoom);
  });
});

describe('walk', () => {
  const destination = { lat: 50.002, lon: 9 };
  const getWalkMove = (headingDeg: number) =>
    getCameraMove({ mode: 'walk', point: ORIGIN, headingDeg, destination }, EDGES, PHONE)!;

  it('centers between the crew and the balloon', () => {
    expect(getWalkMove(90).center.lat).toBeCloseTo(50.001, 5);
  });

  it('fits a balloon to the side into the width of the screen', () => {
    const move = getWalkMove(90);

    const span = projectPoint(ORIGIN, move, PHONE).y - projectPoint(destination, move, PHONE).y;
    expect(span).toBeCloseTo(PHONE.width - move.padding.left - move.padding.right, 0);
  });
});
