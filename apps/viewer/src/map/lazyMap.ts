import type { Localization } from '../localization';
import { getElement, setText } from '../page/dom';
import type { PositionView, ShareView } from '../shareView';
import type { BalloonMap } from './balloonMap';

export interface LazyMap {
  render(view: ShareView): void;
}

/**
 * Downloads the map when the first position arrives, and removes it when the position is gone.
 * The stage's `data-map` tells the style sheet whether the map or the illustration is shown.
 */
export function createLazyMap(localization: Localization): LazyMap {
  const { t } = localization;
  const stage = getElement('stage');
  let position: PositionView | null = null;
  let balloonMap: BalloonMap | null = null;

  getElement('reload').append(t('action.reload'));
  getElement('reload').addEventListener('click', () => location.reload());

  function showError(cause: 'noWebGl' | 'downloadFailed'): void {
    stage.dataset.map = 'failed';
    setText(getElement('map-error-text'), t(`map.${cause}`));
    getElement('reload').hidden = cause === 'noWebGl';
  }

  async function loadMap(): Promise<void> {
    stage.dataset.map = 'loading';
    const { createBalloonMap } = await import('./balloonMap');
    if (!position || balloonMap) return;
    balloonMap = createBalloonMap(getElement('map'), position, localization);
    if (balloonMap) stage.dataset.map = 'ready';
    else showError('noWebGl');
  }

  function removeMap(): void {
    balloonMap?.remove();
    balloonMap = null;
    delete stage.dataset.map;
  }

  return {
    render(view) {
      const hadPosition = position !== null;
      position = view.kind === 'position' ? view : null;
      if (!position) return removeMap();
      if (hadPosition) return balloonMap?.render(position);
      loadMap().catch((error: unknown) => {
        console.error('The map failed to load', error);
        showError('downloadFailed');
      });
    },
  };
}
