import { randomBytes } from 'node:crypto';

import {
  buildShareLink,
  buildTextMessageLink,
  generateShareId,
  isRelayError,
  type Clock,
  type CreatedShare,
  type PositionFix,
  type RelayClient,
} from '@downwind/core';

import {
  advanceFlight,
  getGroundSpeedMs,
  GROUND_ALTITUDE_M,
  type Flight,
} from '../simulation/flight';
import { getMovementDurationS } from '../simulation/time';
import type { BalloonSettings, BalloonState } from '../simulation/worldApi';

const UPLOAD_INTERVAL_MS = 5_000;

interface PilotDependencies {
  relay: RelayClient;
  relayUrl: string;
  clock: Clock;
}

/** Flies a balloon and shares its position through the real relay. */
export class SimulatedPilot {
  settings: BalloonSettings = { hasSignal: true, hasGps: true, batteryPercent: 74 };
  private updatedAtMs: number;
  private uploadedAtMs = -Infinity;

  private constructor(
    private readonly dependencies: PilotDependencies,
    private share: CreatedShare,
    public flight: Flight,
  ) {
    this.updatedAtMs = dependencies.clock.getTimeMs();
  }

  static async startSharing(
    dependencies: PilotDependencies,
    flight: Flight,
  ): Promise<SimulatedPilot> {
    return new SimulatedPilot(dependencies, await createShare(dependencies.relay), flight);
  }

  async update(): Promise<void> {
    const timeMs = this.dependencies.clock.getTimeMs();
    this.flight = advanceFlight(this.flight, getMovementDurationS(this.updatedAtMs, timeMs));
    this.updatedAtMs = timeMs;
    if (timeMs - this.uploadedAtMs >= UPLOAD_INTERVAL_MS) await this.uploadFix();
  }

  /** Starts a new share, with a new link, when the current one has expired. */
  async uploadFix(): Promise<void> {
    if (!this.settings.hasSignal || !this.settings.hasGps) return;
    const { relay, clock } = this.dependencies;
    this.uploadedAtMs = clock.getTimeMs();
    try {
      await relay.postFix(this.getFix(), this.share.writeToken);
    } catch (error) {
      if (!isRelayError(error, 'share_not_found')) throw error;
      this.share = await createShare(relay);
      await relay.postFix(this.getFix(), this.share.writeToken);
    }
  }

  async stopSharing(): Promise<void> {
    try {
      await this.dependencies.relay.deleteShare(this.share.id, this.share.writeToken);
    } catch (error) {
      if (!isRelayError(error, 'share_not_found')) throw error;
    }
  }

  getState(): BalloonState {
    const { relayUrl } = this.dependencies;
    const { position, heightM, isLanded } = this.flight;
    return {
      ...this.settings,
      link: buildShareLink(relayUrl, this.share.id),
      textMessageLink: buildTextMessageLink(relayUrl, this.getFix()),
      position,
      heightM,
      isLanded,
    };
  }

  private getFix(): PositionFix {
    const { position, heightM, courseDeg, isLanded } = this.flight;
    return {
      shareId: this.share.id,
      ...position,
      altM: GROUND_ALTITUDE_M + heightM,
      speedMs: getGroundSpeedMs(this.flight),
      courseDeg,
      accuracyM: 5,
      recordedAt: new Date(this.dependencies.clock.getTimeMs()).toISOString(),
      isLanded,
      batteryPercent: this.settings.batteryPercent,
    };
  }
}

function createShare(relay: RelayClient): Promise<CreatedShare> {
  return relay.createShare(generateShareId(randomBytes));
}
