import { createFormatter, type Formatter, type UnitSystem } from '@downwind/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFeatures } from './AppContext';

/** Shared between components, because creating `Intl` formats is slow on Hermes. */
const formatters = new Map<string, Formatter>();

function getFormatter(locale: string, units: UnitSystem): Formatter {
  const key = `${locale}/${units}`;
  const formatter = formatters.get(key) ?? createFormatter({ locale, units });
  formatters.set(key, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  const units = useStore(useFeatures().settings.store, (state) => state.units);
  return getFormatter(i18n.language, units);
}
