import type { PaddingOptions } from 'maplibre-gl';

/** MapLibre does not move the camera if the padding covers the whole map. */
const MAX_PADDED_FRACTION = 0.9;

/** The style sheet decides where the panel is, and declares the free area as `scroll-padding`. */
export function getCameraPadding(container: HTMLElement): PaddingOptions {
  const style = getComputedStyle(container);
  const [top, bottom] = fitPadding(
    style.scrollPaddingTop,
    style.scrollPaddingBottom,
    container.clientHeight,
  );
  const [left, right] = fitPadding(
    style.scrollPaddingLeft,
    style.scrollPaddingRight,
    container.clientWidth,
  );
  return { top, bottom, left, right };
}

/** Parses two opposite CSS lengths and scales them down to fit `sizePx`. */
function fitPadding(start: string, end: string, sizePx: number): [number, number] {
  const [startPx, endPx] = [parseFloat(start), parseFloat(end)];
  const scale = Math.min(1, (MAX_PADDED_FRACTION * sizePx) / (startPx + endPx));
  return [startPx * scale, endPx * scale];
}
