import type { Language } from '@downwind/core';

type PermissionTexts = Record<
  'NSLocationWhenInUseUsageDescription' | 'NSLocationAlwaysAndWhenInUseUsageDescription',
  string
>;

/** Shown in the permission dialogs of iOS. Android words its own. */
export const PERMISSION_TEXTS: Record<Language, PermissionTexts> = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Downwind uses your location to share the balloon’s position with your crew, or to guide you to the balloon.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'This keeps sharing and guidance running with the screen locked. Background location stops as soon as you end them.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Downwind nutzt deinen Standort, um die Position des Ballons mit deiner Crew zu teilen oder dich zum Ballon zu führen.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'So laufen Teilen und Navigation auch bei gesperrtem Bildschirm weiter. Die Ortung im Hintergrund endet, sobald du sie beendest.',
  },
  fr: {
    NSLocationWhenInUseUsageDescription:
      'Downwind utilise votre position pour partager celle du ballon avec votre équipe ou pour vous guider jusqu’au ballon.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Le partage et le guidage continuent ainsi avec l’écran verrouillé. La localisation en arrière-plan cesse dès que vous les arrêtez.',
  },
  tr: {
    NSLocationWhenInUseUsageDescription:
      'Downwind, balonun konumunu ekibinizle paylaşmak veya sizi balona yönlendirmek için konumunuzu kullanır.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Böylece paylaşım ve yönlendirme ekran kilitliyken de sürer. Bunları bitirdiğinizde arka planda konum kullanımı durur.',
  },
};
