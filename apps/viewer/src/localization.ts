import {
  coreResources,
  type CoreTranslations,
  createFormatter,
  type Formatter,
  type Language,
  resolveLanguage,
} from '@downwind/core';
import { createInstance, type TFunction } from 'i18next';
import { viewerResources, type ViewerTranslations } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'viewer';
    resources: { viewer: ViewerTranslations; core: CoreTranslations };
  }
}

export interface Localization {
  language: Language;
  t: TFunction<['viewer', 'core']>;
  formatter: Formatter;
}

/** `locales` are the browser's BCP 47 tags, most preferred first. */
export function createLocalization(locales: readonly string[]): Localization {
  const language = resolveLanguage(locales);
  const i18n = createInstance();
  // With the resources passed in, initialization is synchronous.
  void i18n.init({
    lng: language,
    defaultNS: 'viewer',
    resources: { [language]: { viewer: viewerResources[language], core: coreResources[language] } },
    // Texts are assigned to `textContent`, never parsed as HTML.
    interpolation: { escapeValue: false },
  });
  const locale = locales.find((tag) => tag.startsWith(`${language}-`)) ?? language;
  return {
    language,
    t: i18n.getFixedT(language, ['viewer', 'core']),
    formatter: createFormatter({ locale, units: 'metric' }),
  };
}
