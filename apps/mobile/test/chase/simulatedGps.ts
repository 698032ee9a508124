import { getDestination } from '@downwind/routing/geometry';
import type { LatLon } from '@downwind/routing/route';

import type { SampleFields } from '../guidance/SimulatedNavigation';
import { createEpisodes, type Random } from './random';

export interface TrueMotion extends LatLon {
  altM: number;
  speedMs: number;
  courseDeg: number;
}

/** The share of the position error that persists from one second to the next. */
const ERROR_PERSISTENCE = 0.95;

/**
 * A phone's receiver: 3 m of wandering error per axis, 8 m under trees, single outliers, spells of
 * network positions, and gaps. Call the result once per second; null is a gap.
 */
export function createGps(random: Random) {
  const isUnderTrees = createEpisodes(random, 300, 20, 90);
  const isOnNetwork = createEpisodes(random, 1200, 3, 10);
  const isInGap = createEpisodes(random, 600, 5, 40);
  let errorsM = [0, 0];

  return (truth: TrueMotion): SampleFields | null => {
    const deviationM = isUnderTrees() ? 8 : 3;
    const innovationM = deviationM * Math.sqrt(1 - ERROR_PERSISTENCE ** 2);
    errorsM = errorsM.map(
      (errorM) => errorM * ERROR_PERSISTENCE + innovationM * random.getNormal(),
    );
    const getOutlier = (maxM: number) =>
      getDestination(truth, random.getBetween(0, 360), random.getBetween(50, maxM));

    if (isInGap()) return null;
    if (isOnNetwork()) return { ...getOutlier(300), speedMs: null, accuracyM: 250 };
    const point = random.occursEvery(500)
      ? getOutlier(100)
      : getDestination(getDestination(truth, 0, errorsM[0]), 90, errorsM[1]);
    return {
      ...point,
      altM: truth.altM + 2 * deviationM * random.getNormal(),
      speedMs: Math.abs(truth.speedMs + 0.2 * random.getNormal()),
      courseDeg:
        truth.speedMs > 0.5 ? (truth.courseDeg + 4 * random.getNormal() + 360) % 360 : null,
      accuracyM: 2 * deviationM,
    };
  };
}
