import type { Language } from '@downwind/core';
import { de } from './de';
import { en, type ViewerTranslations } from './en';
import { fr } from './fr';
import { tr } from './tr';

export type { ViewerTranslations };

export const viewerResources: Record<Language, ViewerTranslations> = { en, de, fr, tr };
