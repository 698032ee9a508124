import { isFlying, isOverhead } from './balloon';
import { isPastRoute } from './deviation';
import type { GuidedSession } from './navSession';

/** What the crew should do now. */
export type Phase = 'approach' | 'drive' | 'wait' | 'overhead' | 'onFoot';

export function getPhase({ guidance, balloon, vehicle }: GuidedSession, timeMs: number): Phase {
  if (!isPastRoute(guidance.deviation))
    return guidance.deviation.state === 'approaching' ? 'approach' : 'drive';
  if (isOverhead(balloon, vehicle)) return 'overhead';
  return isFlying(balloon, vehicle, timeMs) ? 'wait' : 'onFoot';
}
