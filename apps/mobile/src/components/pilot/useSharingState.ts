import { useStore } from 'zustand';

import type { SharingState } from '../../features/sharing';
import { useFeatures } from '../../hooks';

export function useSharingState<Value>(select: (state: SharingState) => Value): Value {
  return useStore(useFeatures().sharing.store, select);
}
