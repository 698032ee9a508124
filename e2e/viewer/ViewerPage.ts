import { expect, type Locator, type Page, type WebSocketRoute } from '@playwright/test';

const SHARE_REQUEST_PATTERN = '**/shares/*';

/** The web viewer, located independently of its language. */
export class ViewerPage {
  readonly title: Locator;
  readonly age: Locator;
  readonly marker: Locator;
  readonly coordinates: Locator;
  readonly navigateLink: Locator;
  readonly reconnectingBanner: Locator;
  private readonly sockets: WebSocketRoute[] = [];
  private isSocketBlocked = false;

  constructor(readonly page: Page) {
    this.title = page.getByRole('heading', { level: 1 });
    this.age = page.getByRole('timer');
    this.marker = page.locator('.marker');
    this.coordinates = page.locator('#coordinates');
    this.navigateLink = page.locator('#navigate');
    this.reconnectingBanner = page.locator('#banner');
  }

  /** Resolves once the socket has joined the share's room. */
  async openAndJoin(link: string): Promise<void> {
    const join = new Promise<void>((resolve) => {
      this.page.on('websocket', (socket) => {
        socket.on('framereceived', ({ payload }) => {
          if (payload.includes('serverTime')) resolve();
        });
      });
    });
    await this.page.goto(link);
    await join;
  }

  async waitForView(kind: 'loading' | 'unreachable' | 'waiting' | 'ended'): Promise<void> {
    await expect(this.page.locator('body')).toHaveAttribute('data-view', kind);
  }

  async waitForMap(): Promise<void> {
    await expect(this.page.locator('[data-map-state="idle"]')).toBeVisible();
  }

  /** Call before opening the page, to enable `setSocketBlocked`. */
  async interceptSockets(): Promise<void> {
    await this.page.routeWebSocket(/socket\.io/, async (socket) => {
      if (this.isSocketBlocked) return socket.close();
      socket.connectToServer();
      this.sockets.push(socket);
    });
  }

  /** Blocking also drops the open sockets. */
  async setSocketBlocked(isBlocked: boolean): Promise<void> {
    this.isSocketBlocked = isBlocked;
    if (isBlocked) await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  async blockPolls(): Promise<void> {
    await this.page.route(SHARE_REQUEST_PATTERN, (route) => route.abort());
  }

  async unblockPolls(): Promise<void> {
    await this.page.unroute(SHARE_REQUEST_PATTERN);
  }

  /** Cuts the page off from the share. Its own files still load. */
  async blockRelay(): Promise<void> {
    await this.blockPolls();
    await this.setSocketBlocked(true);
  }
}
