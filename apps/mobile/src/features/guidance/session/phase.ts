import { isFlying, isOverhead } from './balloon';
import { isPastRoute } from './deviation';
import type { GuidedSession } from './navSession';

/** What the crew should do now. */
export type Phase = 'approach' | 'drive' | 'wait' | 'overhead' | 'onFoot';

export function getPhase(session: GuidedSession, timeMs: number): Phase {
  const { guidance, balloon, vehicle } = session;
  if (!isPastRoute(guidance.deviation))
    return guidance.deviation.state === 'approaching' ? 'approach' : 'drive';
  if (isOverhead(balloon, vehicle)) return 'overhead';
  return isFlying(session, timeMs) ? 'wait' : 'onFoot';
}
