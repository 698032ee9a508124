import { type AccessRestriction, getSide, type TurnDirection, type WayKind } from '../route.js';
import type { Action } from './step.js';

const TURN_TEXTS: Record<TurnDirection, string> = {
  straight: 'Continue straight',
  slightRight: 'Bear right',
  right: 'Turn right',
  sharpRight: 'Turn sharp right',
  sharpLeft: 'Turn sharp left',
  left: 'Turn left',
  slightLeft: 'Bear left',
};

const RESTRICTION_TEXTS: Record<AccessRestriction, string> = {
  agricultural: 'Farm traffic only ahead',
  forestry: 'Forestry traffic only ahead',
  destination: 'Local access only ahead',
  private: 'Private road ahead',
};

/** `wayName` is empty for a way without a name. */
export function getInstructionText(action: Action, wayKind: WayKind, wayName: string): string {
  const way = wayName || (wayKind === 'track' ? 'the track' : '');
  const onto = way && ` onto ${way}`;
  const side = getSide(action.direction);
  const onSide = side ? ` on the ${side}` : '';
  switch (action.type) {
    case 'depart':
      return way ? `Start on ${way}` : 'Start driving';
    case 'turn':
      return `${TURN_TEXTS[action.direction]}${onto}`;
    case 'fork':
      return `Keep ${side ?? 'straight'}${onto}`;
    case 'onRamp':
      return `Take the ramp${onSide}${onto}`;
    case 'offRamp':
      return `Take the exit${onSide}${onto}`;
    case 'merge':
      return `Merge${onto}`;
    case 'roundabout':
      return `At the roundabout, take exit ${action.exitNumber}${onto}`;
    case 'uTurn':
      return 'Turn around where it is safe';
    case 'trackBegins':
      return 'Continue onto the track';
    case 'gate':
      return 'Gate ahead';
    case 'restrictedAccess':
      return RESTRICTION_TEXTS[action.restriction ?? 'private'];
    case 'ford':
      return 'Ford ahead';
    case 'ferry':
      return 'Take the ferry';
    case 'arrive':
      return 'Arrive at the access point';
  }
}
