// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';

import { resolveLanguage } from '@downwind/core';
import { createInstance, type i18n as I18n } from 'i18next';

import { resources } from '../locales';
import type { Device } from '../services/Device';

/** The user's tag for the language that the app speaks, such as "de-CH", for number formats. */
function resolveLocale(languageTags: string[]): string {
  const language = resolveLanguage(languageTags);
  return languageTags.find((tag) => tag.split('-')[0] === language) ?? language;
}

/** `i18n.language` is a full locale; `i18n.resolvedLanguage` is the translation in use. */
export function createI18n(device: Device): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: resolveLocale(device.getLanguageTags()),
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });

  // Android keeps the process when the user changes the language.
  device.subscribeToForeground(() => {
    const locale = resolveLocale(device.getLanguageTags());
    if (locale !== i18n.language) void i18n.changeLanguage(locale);
  });
  return i18n;
}
