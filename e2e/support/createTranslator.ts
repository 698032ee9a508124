import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { coreResources, resolveLanguage } from '@downwind/core';
import { createInstance } from 'i18next';
import { APP_DIRECTORY } from '../../dev/stack/paths';

/** Throws for a key that does not exist. */
export type Translator = (key: string, values?: Record<string, unknown>) => string;

export function createTranslator(locale = 'en'): Translator {
  const language = resolveLanguage([locale]);
  const directory = join(APP_DIRECTORY, 'src/locales', language);
  const namespaces = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(join(directory, fileName), 'utf8')),
    ]);
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: { ...Object.fromEntries(namespaces), core: coreResources[language] } },
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) => {
    if (!i18n.exists(key, values)) throw new Error(`No ${language} text has the key ${key}`);
    return i18n.t(key, values);
  };
}
