import { useTranslation } from 'react-i18next';

import type { SharingState } from '../../features/sharing';
import type { Tone } from '../../theme';
import { useSharingState } from './useSharingState';

const STATUS_TONES = {
  sending: 'success',
  landed: 'success',
  queued: 'warning',
  noGps: 'warning',
} as const satisfies Record<string, Tone>;

function selectStatus(state: SharingState): keyof typeof STATUS_TONES {
  if (state.upload.status === 'queued') return 'queued';
  if (state.isGpsLost || state.instruments.latestSample === null) return 'noGps';
  return state.share.status === 'active' && state.share.isLanded ? 'landed' : 'sending';
}

/** What the crew is getting from the active share, for a badge or a capsule. */
export function useUploadStatus(): { label: string; tone: Tone } {
  const { t } = useTranslation('pilot');
  const status = useSharingState(selectStatus);
  return { label: t(`status.${status}`), tone: STATUS_TONES[status] };
}
