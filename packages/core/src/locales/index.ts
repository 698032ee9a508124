import { de } from './de';
import { en, type CoreTranslations } from './en';
import { fr } from './fr';
import { tr } from './tr';

export type { CoreTranslations };

export const LANGUAGES = ['en', 'de', 'fr', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The i18next namespace `core`. It has no plural keys: ages use unit symbols. */
export const coreResources: Record<Language, CoreTranslations> = { en, de, fr, tr };

/** The first supported language in `locales` (BCP 47 tags, most preferred first), or English. */
export function resolveLanguage(locales: readonly string[]): Language {
  const [language = 'en'] = locales.flatMap((locale) =>
    LANGUAGES.filter((candidate) => candidate === locale.split('-')[0]?.toLowerCase()),
  );
  return language;
}
