import {
  createRelayClient,
  findShareLinks,
  getRelayTimeMs,
  type PositionFix,
  type ShareLink,
  subscribeToShare,
  systemClock,
} from '@downwind/core';
import { createLocalization } from './localization';
import { createLazySocketFactory } from './lazySocket';
import { createLazyMap } from './map/lazyMap';
import { createPage } from './page/page';
import { selectView, type ShareView } from './shareView';

const AGE_REFRESH_INTERVAL_MS = 1_000;

const localization = createLocalization(navigator.languages);
const page = createPage(localization);
const map = createLazyMap(localization);

let signalFirstContent: () => void;
/** The font and Socket.IO wait for this, so that the position has a slow connection to itself. */
const firstContent = new Promise<void>((resolve) => {
  signalFirstContent = resolve;
});
void firstContent.then(() => import('./styles/font'));

function renderView(view: ShareView, link: ShareLink | undefined): void {
  page.render(view, link);
  map.render(view);
  if (view.kind !== 'loading') signalFirstContent();
}

function followShare(link: ShareLink): void {
  let textMessageFix: PositionFix | null = link.textMessageFix;
  const subscription = subscribeToShare({
    shareId: link.shareId,
    relayClient: createRelayClient({ baseUrl: location.origin, fetch, clock: systemClock }),
    createSocket: createLazySocketFactory(location.origin, firstContent),
    clock: systemClock,
    onChange: renderShare,
  });

  function renderShare(): void {
    const share = subscription.getState();
    const view = selectView(share, textMessageFix, getRelayTimeMs(systemClock, share));
    // Once replaced by a newer fix, it must not reappear when the share ends.
    if (view.kind === 'position' && view.source === 'relay') textMessageFix = null;
    renderView(view, { ...link, textMessageFix });
  }

  renderShare();
  setInterval(renderShare, AGE_REFRESH_INTERVAL_MS);
  page.setRetryHandler(subscription.poll);
  window.addEventListener('online', () => void subscription.poll());
  // Browsers suspend the timers and sockets of a hidden tab.
  document.addEventListener('visibilitychange', () => void subscription.pollIfDue());
}

// A later text message for the same share differs only in the fragment, which loads no page.
window.addEventListener('hashchange', () => location.reload());

const [link] = findShareLinks(location.href);
if (link) followShare(link);
else renderView({ kind: 'ended' }, undefined);
