import { createContext, use } from 'react';

import type { Features } from '../features/createFeatures';
import type { Services } from '../services/Services';

interface AppContextValue {
  services: Services;
  features: Features;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no value: render this component inside <App>');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useFeatures(): Features {
  return useAppContext().features;
}
