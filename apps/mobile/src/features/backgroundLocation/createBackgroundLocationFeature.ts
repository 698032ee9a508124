import type { i18n as I18n } from 'i18next';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/Services';
import { selectIsNavigating, type GuidanceFeature } from '../guidance';
import type { LocationFeature } from '../location';
import { selectIsSharing, type SharingFeature } from '../sharing';
import { createStoredValue } from '../storedValue';

type BackgroundPurpose = 'sharing' | 'navigating' | 'sharingAndNavigating';

export interface BackgroundLocationFeature {
  store: StoreApi<{ hasExplainedPermission: boolean }>;
  restore(): Promise<void>;
  /** Call once sharing and guidance are restored. Stops a task that outlived its purpose. */
  startSyncing(): void;
  /** The explanation of the background permission is shown once. */
  markPermissionExplained(): void;
}

interface Dependencies extends Pick<Services, 'storage' | 'logError'> {
  i18n: I18n;
  location: LocationFeature;
  sharing: SharingFeature;
  guidance: GuidanceFeature;
}

/** Background location is on exactly when this is not null. */
function getBackgroundPurpose(isSharing: boolean, isNavigating: boolean): BackgroundPurpose | null {
  if (isSharing) return isNavigating ? 'sharingAndNavigating' : 'sharing';
  return isNavigating ? 'navigating' : null;
}

export function createBackgroundLocationFeature({
  storage,
  logError,
  i18n,
  location,
  sharing,
  guidance,
}: Dependencies): BackgroundLocationFeature {
  const store = createStore(() => ({ hasExplainedPermission: false }));
  const storedExplanation = createStoredValue(
    storage,
    'backgroundPermissionExplained',
    v.object({ formatVersion: v.literal(1) }),
  );
  /** Undefined before the first sync, when the state of the system's task is unknown. */
  let appliedPurpose: BackgroundPurpose | null | undefined;

  function syncBackgroundUpdates(): void {
    const purpose = getBackgroundPurpose(
      selectIsSharing(sharing.store.getState()),
      selectIsNavigating(guidance.store.getState()),
    );
    if (purpose === appliedPurpose) return;
    appliedPurpose = purpose;
    location.setBackgroundUpdates(
      purpose && {
        title: i18n.t(`permission:notification.${purpose}`),
        body: i18n.t('permission:notification.body'),
      },
    );
  }

  return {
    store,
    async restore() {
      store.setState({ hasExplainedPermission: (await storedExplanation.read()) !== null });
    },
    startSyncing() {
      sharing.store.subscribe(syncBackgroundUpdates);
      guidance.store.subscribe(syncBackgroundUpdates);
      syncBackgroundUpdates();
    },
    markPermissionExplained() {
      store.setState({ hasExplainedPermission: true });
      storedExplanation.write({ formatVersion: 1 }).catch(logError);
    },
  };
}
