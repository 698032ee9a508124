import type { AccessRestriction } from '../route.js';
import type { Link } from '../storage/links.js';
import { type Action, getRestriction } from './step.js';

/** The warnings at the node between two links. `previous` is null at the start of the route. */
export function getWarnings(previous: Link | null, next: Link): Action[] {
  const warnings: Action[] = [];
  if (previous?.endType.isGate) warnings.push({ type: 'gate', direction: 'straight' });
  const restriction = getNewRestriction(previous, next);
  if (restriction) warnings.push({ type: 'restrictedAccess', direction: 'straight', restriction });
  const entersFord = next.wayType.isFord || previous?.endType.isFord;
  if (entersFord && !previous?.wayType.isFord)
    warnings.push({ type: 'ford', direction: 'straight' });
  return warnings;
}

/** Within a restricted section, only a change to private is worth another warning. */
function getNewRestriction(previous: Link | null, next: Link): AccessRestriction | undefined {
  const nodeRestriction = previous ? getRestriction(previous.endType.access) : undefined;
  const restriction =
    nodeRestriction === 'private'
      ? nodeRestriction
      : (getRestriction(next.wayType.access) ?? nodeRestriction);
  const currentRestriction = previous ? getRestriction(previous.wayType.access) : undefined;
  if (currentRestriction === undefined) return restriction;
  return restriction === 'private' && currentRestriction !== 'private' ? restriction : undefined;
}
