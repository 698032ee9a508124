import { getCompassPoint } from '@downwind/core';
import type { i18n as I18n } from 'i18next';

import { addWay, capitalizeText, getAction, type GuidanceTranslator } from './maneuverText';
import type { Announcement } from './session/announcements';
import type { Step } from './session/steps';

function roundTo(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

/** Coarser than on the screen, and with units in full, which every speech engine reads right. */
function getSpokenDistance(distanceM: number, t: GuidanceTranslator): string {
  if (distanceM >= 950) {
    return t('speech.kilometers', { count: roundTo(distanceM / 1000, distanceM < 3000 ? 0.5 : 1) });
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

function getStepSentences(
  { step, distanceM, isWayNamed, thenStep }: Announcement & { kind: 'step' },
  t: GuidanceTranslator,
): string[] {
  const { maneuver } = step;
  const action = getAction(maneuver, t);
  const instruction = isWayNamed ? addWay(action, maneuver, t) : action;
  if (distanceM !== null)
    return [t('speech.inDistance', { distance: getSpokenDistance(distanceM, t), instruction })];
  if (!thenStep) return [instruction, ...getCautions(step, t)];
  const cautions = new Set([...getCautions(step, t), ...getCautions(thenStep, t)]);
  return [
    t('speech.then', { instruction, nextInstruction: getAction(thenStep.maneuver, t) }),
    ...cautions,
  ];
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
