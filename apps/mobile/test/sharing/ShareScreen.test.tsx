import { SHARE_LIFETIME_MS } from '@downwind/core';
import { screen } from '@testing-library/react-native';

import { QrCode } from '../../src/ui';
import { API_URL } from '../fakes/createFakeServices';
import { createErrorResponse } from '../fakes/FakeRelay';
import { createTestServices, performAction, pressButton } from '../renderApp';
import { renderShareScreen, stopSharing } from './renderPilot';
import { stallRequests } from './simulatedFlight';

const EXPIRED_TEXT = 'Share expired – start a new one';

describe('creating', () => {
  async function renderCreating() {
    const services = createTestServices();
    stallRequests(services, '/shares');
    return renderShareScreen(services);
  }

  it('says that the link is being created', async () => {
    await renderCreating();
    expect(screen.getByRole('heading', { name: 'Creating your link…' })).toBeVisible();
  });

  it('turns location off on Cancel', async () => {
    const { services } = await renderCreating();
    await pressButton('Cancel');
    expect(services.locationProvider.isBackgroundOn).toBe(false);
  });
});

describe('failed', () => {
  it.each([
    [/needs a data connection/, () => new Response('<html>Sign in</html>')],
    [/Too many links/, () => createErrorResponse(429, 'rate_limited')],
    [/server could not create a link/, () => createErrorResponse(503, 'service_unavailable')],
  ])('names the cause: %s', async (expectedText, createResponse) => {
    const services = createTestServices();
    services.fakeRelay.intercept = createResponse;
    await renderShareScreen(services);
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('creates the link on Retry', async () => {
    const services = createTestServices();
    services.fakeRelay.setOnline(false);
    await renderShareScreen(services);
    services.fakeRelay.setOnline(true);
    await pressButton('Retry');
    expect(screen.getByText('Your link is live')).toBeVisible();
  });
});

describe('sending', () => {
  it('shows the status and the time of the last upload', async () => {
    const { flyFor } = await renderShareScreen();
    await flyFor(5);
    expect(screen.getByText('Sending')).toBeVisible();
    expect(screen.getByText(/^Last upload \d\d:\d\d:05 · deleted at \d\d:\d\d$/)).toBeVisible();
  });

  it('does not claim to send before the first position', async () => {
    await renderShareScreen();
    expect(screen.getByText('No GPS')).toBeVisible();
  });

  it('counts down each second', async () => {
    const { advanceBy } = await renderShareScreen();
    await advanceBy(3000);
    expect(screen.getByText('3:59:57')).toBeVisible();
  });

  it('shows the link as a QR code', async () => {
    const { shareId } = await renderShareScreen();
    expect(screen.UNSAFE_getByType(QrCode).props.value).toBe(`${API_URL}/s/${shareId}`);
  });

  it('hands the link to the share sheet', async () => {
    const { services, shareId } = await renderShareScreen();
    await pressButton('Send link');
    expect(services.shareSheet.sharedTexts).toEqual([
      `Follow my balloon live: ${API_URL}/s/${shareId}`,
    ]);
  });

  it('says when the share sheet fails', async () => {
    const { services } = await renderShareScreen();
    jest.spyOn(services.shareSheet, 'shareText').mockRejectedValue(new Error('No activity'));
    await pressButton('Send link');
    expect(screen.getByRole('alert')).toHaveTextContent('That did not work. Try again.');
  });

  it('copies the link', async () => {
    const { services, shareId } = await renderShareScreen();
    await pressButton('Copy link');
    expect(services.clipboard.text).toBe(`${API_URL}/s/${shareId}`);
  });

  it('confirms the copy for a moment', async () => {
    const { advanceBy } = await renderShareScreen();
    await pressButton('Copy link');
    expect(screen.getByText('Link copied')).toBeVisible();
    await advanceBy(3000);
    expect(screen.queryByText('Link copied')).toBeNull();
  });

  it('warns of a low battery', async () => {
    const { services, flyFor } = await renderShareScreen();
    services.device.batteryPercent = 12;
    await flyFor(5);
    expect(screen.getByText('Battery low: 12%')).toBeVisible();
  });

  it('says when the location permission is revoked', async () => {
    const { services, advanceBy } = await renderShareScreen();
    services.locationProvider.permission.foreground = 'denied';
    await advanceBy(6000);
    expect(screen.getByText('Location needed')).toBeVisible();
  });
});

describe('queued', () => {
  async function renderQueued() {
    const app = await renderShareScreen();
    app.services.fakeRelay.setOnline(false);
    await app.flyFor(5);
    return app;
  }

  it('shows the status', async () => {
    await renderQueued();
    expect(screen.getByText('Queued (offline)')).toBeVisible();
  });

  it('offers the position as a text message', async () => {
    const { services, shareId } = await renderQueued();
    await pressButton('Send position by SMS');
    expect(services.shareSheet.textMessages).toEqual([
      expect.stringContaining(`/s/${shareId}#49.85600,`),
    ]);
  });
});

describe('expiry', () => {
  it('warns from 30 min before', async () => {
    const { jumpBy } = await renderShareScreen();
    await jumpBy(SHARE_LIFETIME_MS - 30 * 60_000 - 1000);
    expect(screen.queryByText(/Share expires in/)).toBeNull();
    await jumpBy(1000);
    expect(screen.getByText('Share expires in 30 min')).toBeVisible();
  });

  it('offers a new share with a new link', async () => {
    const { jumpBy, shareId } = await renderShareScreen();
    await jumpBy(SHARE_LIFETIME_MS);
    await pressButton('Start a new share');
    expect(screen.getByText(/downwind\.example\/s\//)).not.toHaveTextContent(new RegExp(shareId));
  });
});

describe('stopping', () => {
  it('says that the crew will lose the position', async () => {
    await renderShareScreen();
    await pressButton('Stop sharing');
    expect(screen.getByText(/Your crew will lose your position/)).toBeVisible();
  });

  it('keeps the share until the pilot confirms', async () => {
    const { services } = await renderShareScreen();
    await pressButton('Stop sharing');
    expect(services.fakeRelay.shares.size).toBe(1);
  });

  it('keeps the share when the pilot declines', async () => {
    const { services } = await renderShareScreen();
    await pressButton('Stop sharing');
    await pressButton('Keep sharing');
    expect(screen.queryByText('Stop sharing?')).toBeNull();
    expect(services.locationProvider.isBackgroundOn).toBe(true);
  });

  it('confirms the deletion only once the relay has', async () => {
    const { services, shareId } = await renderShareScreen();
    const releaseRequests = stallRequests(services, shareId);
    await stopSharing();
    expect(screen.getByText('Deleting your shared position…')).toBeVisible();
    await performAction(releaseRequests);
    expect(screen.getByText('Shared position deleted')).toBeVisible();
  });

  it('says that the deletion is pending while offline', async () => {
    const { services } = await renderShareScreen();
    services.fakeRelay.setOnline(false);
    await stopSharing();
    expect(screen.getByText('Deletion pending')).toBeVisible();
  });
});

describe('Home', () => {
  it('leads back to the share, which keeps running', async () => {
    await renderShareScreen();
    await pressButton('Back');
    await pressButton(/Sharing your position/);
    expect(screen.getByText('Your link is live')).toBeVisible();
  });

  it('shows a pending deletion', async () => {
    const { services } = await renderShareScreen();
    services.fakeRelay.setOnline(false);
    await stopSharing();
    await pressButton('Back');
    expect(screen.getByText('Deletion pending')).toBeVisible();
  });

  it('warns from 30 min before the expiry', async () => {
    const { jumpBy } = await renderShareScreen();
    await pressButton('Back');
    await jumpBy(SHARE_LIFETIME_MS - 30 * 60_000);
    expect(screen.getByText('Share expires in 30 min')).toBeVisible();
  });

  it('says that the link could not be created after the pilot has gone back', async () => {
    const services = createTestServices();
    stallRequests(services, '/shares');
    const { advanceBy } = await renderShareScreen(services);
    await pressButton('Back');
    await advanceBy(10_000);
    expect(screen.getByText('Your position is not being shared')).toBeVisible();
  });

  it('shows an expiry until it is dismissed', async () => {
    const { jumpBy } = await renderShareScreen();
    await pressButton('Back');
    await jumpBy(SHARE_LIFETIME_MS);
    expect(screen.getByText(EXPIRED_TEXT)).toBeVisible();
    await pressButton('Dismiss');
    expect(screen.queryByText(EXPIRED_TEXT)).toBeNull();
  });
});
