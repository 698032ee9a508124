import { addOverlays } from '@downwind/core/map';
import type { MapLibreMap } from 'maplibre-gl';
import { type BaseStyle, fetchBaseStyle, LABEL_FONT, PLAIN_STYLE } from './baseStyle';

const RETRY_DELAY_MS = 10_000;

/**
 * Keeps the style of `map` in step with the system's color scheme until `signal` aborts. The
 * container's `data-provider` names the source of the tiles.
 */
export function followColorScheme(map: MapLibreMap, signal: AbortSignal): void {
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  let retryTimer: number | undefined;

  async function loadStyle(): Promise<void> {
    clearTimeout(retryTimer);
    if (signal.aborted) return;
    const isDark = darkScheme.matches;
    const theme = isDark ? 'night' : 'day';
    const { style, provider } = await fetchBaseStyle(theme).catch(handleFailure);
    if (signal.aborted || isDark !== darkScheme.matches) return;
    map.getContainer().dataset.provider = provider;
    map.setStyle(addOverlays(style, theme, LABEL_FONT), { diff: false });
  }

  function handleFailure(error: unknown): BaseStyle {
    console.warn(`The map style failed to load; retrying in ${RETRY_DELAY_MS} ms`, error);
    retryTimer = setTimeout(() => void loadStyle(), RETRY_DELAY_MS);
    return PLAIN_STYLE;
  }

  darkScheme.addEventListener('change', () => void loadStyle(), { signal });
  void loadStyle();
}
