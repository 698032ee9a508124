import {
  BALLOON_HEIGHT,
  BALLOON_WIDTH,
  type BalloonPalette,
  getBalloonPaths,
} from '@downwind/core/map';
import { createElement as createSvgElement, type IconNode } from 'lucide';

/** Takes its colors from the element's CSS, so that a change of state needs no new element. */
const CSS_PALETTE: BalloonPalette = {
  envelope: 'var(--balloon-envelope)',
  gore: 'var(--balloon-gore)',
  centerGore: 'var(--balloon-center-gore)',
  basket: 'var(--balloon-basket)',
  outline: 'var(--balloon-outline)',
};

export function createBalloonSvg(palette: BalloonPalette = CSS_PALETTE): SVGElement {
  const paths: IconNode = getBalloonPaths(palette).map(({ strokeWidth, ...attributes }) => [
    'path',
    { ...attributes, 'stroke-width': strokeWidth },
  ]);
  return createSvgElement(paths, {
    class: 'balloon',
    viewBox: `0 0 ${BALLOON_WIDTH} ${BALLOON_HEIGHT}`,
    width: BALLOON_WIDTH,
    height: BALLOON_HEIGHT,
    'aria-hidden': 'true',
  });
}
