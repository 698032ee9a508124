import type { Language } from '@downwind/core';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { tr } from './tr';

export const resources = { en, de, fr, tr } satisfies Record<Language, typeof en>;
