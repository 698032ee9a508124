import { getSide, type Maneuver } from '@downwind/routing/route';
import type { i18n as I18n, TFunction } from 'i18next';

import { isCaution } from './session/steps';

export type GuidanceTranslator = TFunction<'guidance'>;

const EXIT_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth'] as const;

function getRoundaboutAction({ exitNumber = 1 }: Maneuver, t: GuidanceTranslator): string {
  const ordinal = EXIT_ORDINALS[exitNumber - 1];
  return ordinal
    ? t('action.roundabout', { ordinal: t(`ordinal.${ordinal}`) })
    : t('action.roundaboutNumbered', { exitNumber });
}

/** In lower case, so that it can stand anywhere in a sentence. */
export function getAction(maneuver: Maneuver, t: GuidanceTranslator): string {
  const { type, direction } = maneuver;
  switch (type) {
    case 'depart':
      return t('action.turn.straight');
    case 'turn':
      return t(`action.turn.${direction}`);
    case 'fork':
    case 'onRamp':
    case 'offRamp':
      return t(`action.${type}.${getSide(direction) ?? 'straight'}`);
    case 'roundabout':
      return getRoundaboutAction(maneuver, t);
    case 'restrictedAccess':
      return t(`restriction.${maneuver.restriction ?? 'private'}`);
    default:
      return t(`action.${type}`);
  }
}

/** Adds the way that `maneuver` leads onto. A track is called a track even if it has a name. */
export function addWay(action: string, maneuver: Maneuver, t: GuidanceTranslator): string {
  const { type, wayKind, wayName } = maneuver;
  if (isCaution(maneuver) || type === 'arrive' || type === 'uTurn' || type === 'ferry')
    return action;
  const preposition = type === 'depart' ? 'on' : 'onto';
  if (wayKind === 'track') return t(`way.${preposition}Track`, { action });
  return wayName ? t(`way.${preposition}Name`, { action, wayName }) : action;
}

export function capitalizeText(text: string, locale: string): string {
  return text.charAt(0).toLocaleUpperCase(locale) + text.slice(1);
}

/** The banner's line: "Turn right onto farm track". */
export function getManeuverText(maneuver: Maneuver, i18n: I18n): string {
  const t = i18n.getFixedT(null, 'guidance');
  return capitalizeText(addWay(getAction(maneuver, t), maneuver, t), i18n.language);
}
