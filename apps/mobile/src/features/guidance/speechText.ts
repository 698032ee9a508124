import { getCompassPoint } from '@downwind/core';
import type { i18n as I18n } from 'i18next';

import { addWay, capitalizeText, getAction, type GuidanceTranslator } from './maneuverText';
import type { Announcement } from './session/announcements';
import { isCaution, type Step } from './session/steps';

function roundTo(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

/** Coarser than on the screen, and with units in full, which every speech engine reads right. */
function getSpokenDistance(distanceM: number, t: GuidanceTranslator): string {
  if (distanceM >= 950) {
    const kilometers = roundTo(distanceM / 1000, distanceM < 3000 ? 0.5 : 1);
    return kilometers === 1 ? t('speech.oneKilometer') : t('speech.kilometers', { kilometers });
  }
  const stepM = distanceM < 100 ? 10 : distanceM < 400 ? 50 : 100;
  return t('speech.meters', { meters: roundTo(distanceM, stepM) });
}

/** "Onto farm track" already says that a track begins. */
function getCautions({ maneuver, cautions }: Step, t: GuidanceTranslator): string[] {
  return cautions
    .filter(({ type }) => type !== 'trackBegins' || maneuver.wayKind !== 'track')
    .map((caution) => getAction(caution, t));
}

function getThenSentences(step: Step, t: GuidanceTranslator): string[] {
  const instruction = getAction(step.maneuver, t);
  return [
    isCaution(step.maneuver) ? instruction : t('speech.then', { instruction }),
    ...getCautions(step, t),
  ];
}

function getStepSentences(
  { step, distanceM, isWayNamed, thenStep }: Announcement & { kind: 'step' },
  t: GuidanceTranslator,
): string[] {
  const { maneuver } = step;
  const action = getAction(maneuver, t);
  const instruction = isWayNamed ? addWay(action, maneuver, t) : action;
  if (distanceM !== null)
    return [t('speech.inDistance', { distance: getSpokenDistance(distanceM, t), instruction })];
  const cautions = getCautions(step, t);
  if (!thenStep) return [instruction, ...cautions];
  if (cautions.length > 0 || isCaution(maneuver) || isCaution(thenStep.maneuver)) {
    return [...new Set([instruction, ...cautions, ...getThenSentences(thenStep, t)])];
  }
  const nextInstruction = getAction(thenStep.maneuver, t);
  return [t('speech.twoSteps', { instruction, nextInstruction }), ...getCautions(thenStep, t)];
}

function getSentences(announcement: Announcement, t: GuidanceTranslator): string[] {
  const getDirection = (bearingDeg: number): string =>
    t(`speech.direction.${getCompassPoint(bearingDeg)}`);
  switch (announcement.kind) {
    case 'status':
      return [t(`status.${announcement.message}`)];
    case 'depart':
      return [
        addWay(
          t('speech.depart', { direction: getDirection(announcement.bearingDeg) }),
          announcement.maneuver,
          t,
        ),
      ];
    case 'followRoute':
      return [t('speech.followRoute', { distance: getSpokenDistance(announcement.distanceM, t) })];
    case 'approach':
    case 'onFoot':
      return [
        t(`speech.${announcement.kind}`, {
          distance: getSpokenDistance(announcement.distanceM, t),
          direction: getDirection(announcement.bearingDeg),
        }),
      ];
    case 'then':
      return getThenSentences(announcement.step, t);
    case 'step':
      return getStepSentences(announcement, t);
  }
}

export function getSpeechText(announcements: Announcement[], i18n: I18n): string {
  const t = i18n.getFixedT(null, 'guidance');
  return announcements
    .flatMap((announcement) => getSentences(announcement, t))
    .map((sentence) => capitalizeText(sentence, i18n.language))
    .join('. ');
}
