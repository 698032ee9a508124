import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const getFraction = () => uniformFloat64(generator);
  return {
    getBetween: (min: number, max: number) => min + (max - min) * getFraction(),
    /** Standard normal, by the Box-Muller transform. */
    getNormal: () =>
      Math.sqrt(-2 * Math.log(1 - getFraction())) * Math.cos(2 * Math.PI * getFraction()),
    /** Called once per second, it is true once in `meanIntervalS` on average. */
    occursEvery: (meanIntervalS: number) => getFraction() < 1 / meanIntervalS,
  };
}

export type Random = ReturnType<typeof createRandom>;

/** A condition that comes and goes. Call the result once per second. */
export function createEpisodes(
  random: Random,
  meanIntervalS: number,
  minDurationS: number,
  maxDurationS: number,
) {
  let remainingS = 0;
  return () => {
    if (remainingS <= 0 && random.occursEvery(meanIntervalS))
      remainingS = random.getBetween(minDurationS, maxDurationS);
    return remainingS-- > 0;
  };
}
