import { expect, type Locator, type Page } from '@playwright/test';
import type { PhoneEvent, PhoneSettings, PhoneState } from '../../dev/phone/phoneStore';
import type { Simulator } from '../../dev/phone/Simulator';
import { PHONE_PATH } from '../../dev/simulation/previewPaths';
import type { BalloonSettings, FlightPlan } from '../../dev/simulation/worldApi';
import { createTranslator, type Translator } from './createTranslator';

const TEST_SETTINGS: Partial<PhoneSettings> = {
  foreground: 'granted',
  background: 'granted',
  isMuted: true,
  movesAutomatically: false,
};
const MAX_RUN_DURATION_S = 3_600;

type RunCondition = Locator | ((state: PhoneState) => boolean);

/** Each method runs its namesake in the page. */
function createRemoteSimulator(page: Page) {
  return new Proxy({} as Simulator, {
    get:
      (_target, methodName: keyof Simulator) =>
      (...methodArguments: unknown[]) =>
        page.evaluate(
          ([name, values]) => Reflect.apply(window.phone!.simulator[name], undefined, values),
          [methodName, methodArguments] as const,
        ),
  });
}

/** The real app in a page, with its simulator. */
export class Phone {
  readonly simulator: Simulator;
  private readonly pageErrors: Error[] = [];

  private constructor(
    readonly page: Page,
    /** The app's texts in the browser's language: `t('pilot:share.title')`. */
    readonly t: Translator,
  ) {
    this.simulator = createRemoteSimulator(page);
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  static async open(page: Page, locale: string | undefined, settings: Partial<PhoneSettings>) {
    const phone = new Phone(page, createTranslator(locale));
    const query = new URLSearchParams({
      settings: JSON.stringify({ ...TEST_SETTINGS, ...settings }),
    });
    await page.goto(`${PHONE_PATH}?${query}`);
    await phone.waitForApp();
    return phone;
  }

  /** Kills and reopens the app. Its storage stays. */
  async restartApp() {
    await this.page.reload();
    await this.waitForApp();
  }

  /** The visible button, radio button or switch whose name contains `name`. */
  getControl(name: string | RegExp) {
    const { page } = this;
    return page
      .getByRole('button', { name })
      .or(page.getByRole('radio', { name }))
      .or(page.getByRole('switch', { name }))
      .filter({ visible: true })
      .last();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tap(name: string | RegExp) {
    await this.getControl(name).click();
  }

  async waitForText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  /** Launches the other pilot's balloon and opens its link in the app. */
  async openBalloon(plan?: FlightPlan, settings?: Partial<BalloonSettings>) {
    const balloon = await this.simulator.launchBalloon(plan, settings);
    await this.simulator.openUrl(balloon.link);
    return balloon;
  }

  /** Simulates `stepS` seconds at a time until the locator is visible or the predicate holds. */
  async runUntil(condition: RunCondition, stepS = 3) {
    for (let elapsedS = 0; elapsedS < MAX_RUN_DURATION_S; elapsedS += stepS) {
      const isMet =
        typeof condition === 'function'
          ? condition(await this.simulator.getState())
          : await condition.isVisible();
      if (isMet) return;
      await this.simulator.runFor(stepS);
    }
    throw new Error(`Not met within ${MAX_RUN_DURATION_S} simulated seconds: ${condition}`);
  }

  /** Drives the current route until at most `remainingM` of it are left. */
  async driveUntilRemaining(remainingM: number) {
    await this.simulator.drive();
    await this.runUntil(({ remainingRouteM }) => (remainingRouteM ?? Infinity) <= remainingM);
  }

  async getEventTexts(type: PhoneEvent['type']) {
    const { events } = await this.simulator.getState();
    return events.filter((event) => event.type === type).map((event) => event.text);
  }

  assertNoPageErrors() {
    expect(this.pageErrors).toEqual([]);
  }

  private async waitForApp() {
    await expect
      .poll(async () => this.pageErrors[0] ?? this.page.evaluate(() => 'phone' in window))
      .not.toBe(false);
    this.assertNoPageErrors();
  }
}
