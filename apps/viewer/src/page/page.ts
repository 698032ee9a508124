import { buildAppLink, buildSystemMapUrl, type ShareLink } from '@downwind/core';
import { BALLOON_PALETTES } from '@downwind/core/map';
import { Navigation, RefreshCw } from 'lucide';
import type { Localization } from '../localization';
import type { ShareView } from '../shareView';
import { createBalloonSvg } from './balloonSvg';
import { initializeCopyButton } from './copyButton';
import { createElement, createIcon, getElement, setText } from './dom';
import { getPageContent, type PageContent, type Tile } from './pageContent';

/** Fields of `PageContent`, each shown in the element with the same ID. */
const PLAIN_FIELDS = ['title', 'description', 'coordinates', 'footnote'] as const;
const TONED_FIELDS = ['capsule', 'banner', 'badge', 'battery', 'notice'] as const;

export interface Page {
  render(view: ShareView, link: ShareLink | undefined): void;
  setRetryHandler(retry: () => Promise<void>): void;
}

/** Fills in index.html, except for the map. */
export function createPage(localization: Localization): Page {
  renderStaticContent(localization);
  const platform = getPlatform(navigator.userAgent);

  return {
    render(view, link) {
      const content = getPageContent(view, localization);
      document.title = `${content.title} · Downwind`;
      document.body.dataset.view = view.kind;
      renderContent(content);
      if (link) getElement('open-in-app').setAttribute('href', buildAppLink(link));
      if (view.kind === 'position') {
        getElement('navigate').setAttribute('href', buildSystemMapUrl(view.fix, platform));
      } else {
        getElement('navigate').removeAttribute('href');
      }
    },

    setRetryHandler(retry) {
      const button = getElement('retry');
      button.addEventListener('click', () => {
        button.setAttribute('aria-busy', 'true');
        void retry().finally(() => button.removeAttribute('aria-busy'));
      });
    },
  };
}

/** An iPad reports itself as a Macintosh, and both have Apple Maps. */
function getPlatform(userAgent: string): string {
  if (/iPhone|iPad|Macintosh/.test(userAgent)) return 'ios';
  return /Android/.test(userAgent) ? 'android' : 'web';
}

function renderStaticContent(localization: Localization): void {
  const { language, t } = localization;
  document.documentElement.lang = language;

  const logo = createBalloonSvg(BALLOON_PALETTES.live);
  const logoSource = encodeURIComponent(new XMLSerializer().serializeToString(logo));
  getElement('favicon').setAttribute('href', `data:image/svg+xml,${logoSource}`);
  getElement('brand-balloon').append(logo);
  getElement('scene-balloon').append(createBalloonSvg(), createBalloonSvg());

  getElement('navigate').append(createIcon(Navigation), t('action.navigate'));
  getElement('retry').append(createIcon(RefreshCw), t('action.retry'));
  getElement('open-in-app').append(t('action.openInApp'));
  initializeCopyButton(getElement('copy'), getElement('coordinates'), localization);
}

function renderContent(content: PageContent): void {
  for (const field of PLAIN_FIELDS) setText(getElement(field), content[field]);
  for (const field of TONED_FIELDS) {
    const element = getElement(field);
    setText(element, content[field]?.text);
    element.dataset.tone = content[field]?.tone ?? 'neutral';
  }

  // Replacing unchanged tiles would reset a screen reader's position every second.
  const container = getElement('tiles');
  const tiles = (content.tiles ?? []).map(createTile);
  if (container.textContent !== tiles.map((tile) => tile.textContent).join('')) {
    container.replaceChildren(...tiles);
  }
}

function createTile({ label, value, unit }: Tile): HTMLElement {
  return createElement(
    'div',
    { className: 'tile' },
    createElement('dt', {}, label),
    createElement('dd', {}, `${value} `, createElement('small', {}, unit)),
  );
}
