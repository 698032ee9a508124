import { createRelayClient, systemClock, type Clock } from '@downwind/core';
import pLimit from 'p-limit';

import type { Areas } from '../simulation/areas';
import { createFlight, LANDING_CLIMB_RATE_MS, translateFlight } from '../simulation/flight';
import type { BalloonSettings, FlightPlan, WorldCommand, WorldState } from '../simulation/worldApi';
import { SimulatedPilot } from './SimulatedPilot';

const DEFAULT_FLIGHT_PROGRESS = 0.4;

export interface ControllableRelay {
  url: string;
  /** Resolves with the relay's time minus `Date.now()`. */
  advanceClock(durationMs: number): Promise<number>;
}

/** Controls the relay's clock, which is the simulated time, and flies one balloon. */
export class World {
  private clockOffsetMs = 0;
  private pilot: SimulatedPilot | null = null;
  private readonly runExclusively = pLimit(1);
  readonly clock: Clock = { ...systemClock, getTimeMs: () => Date.now() + this.clockOffsetMs };

  constructor(
    private readonly relay: ControllableRelay,
    private readonly areas: Areas,
  ) {}

  /** Every command also moves the balloon to the current time. */
  execute(command: WorldCommand): Promise<WorldState> {
    return this.runExclusively(async () => {
      await this.applyCommand(command);
      await this.pilot?.update();
      const { areas, clockOffsetMs } = this;
      const balloon = this.pilot?.getState() ?? null;
      return { relayUrl: this.relay.url, areas, clockOffsetMs, balloon };
    });
  }

  private async applyCommand(command: WorldCommand): Promise<void> {
    switch (command.type) {
      case 'getState':
        return this.advanceClock(0);
      case 'advanceClock':
        return this.advanceClock(command.durationMs);
      case 'launchBalloon':
        return this.launchBalloon(command.plan, command.settings);
      case 'updateBalloon':
        Object.assign(this.getPilot().settings, command.settings);
        return this.getPilot().uploadFix();
      case 'moveBalloon': {
        const pilot = this.getPilot();
        pilot.flight = translateFlight(pilot.flight, command.bearingDeg, command.distanceM);
        return pilot.uploadFix();
      }
      case 'landBalloon':
        this.getPilot().flight.climbRateMs = LANDING_CLIMB_RATE_MS;
        return;
      case 'stopBalloon':
        await this.pilot?.stopSharing();
        this.pilot = null;
    }
  }

  private async advanceClock(durationMs: number): Promise<void> {
    const relayOffsetMs = await this.relay.advanceClock(durationMs);
    // A restart of the relay resets its clock, and simulated time must not run backward.
    const lostMs = this.clockOffsetMs + durationMs - relayOffsetMs;
    this.clockOffsetMs = lostMs > 0 ? await this.relay.advanceClock(lostMs) : relayOffsetMs;
  }

  /** A running share keeps its link. */
  private async launchBalloon(plan: FlightPlan, settings: Partial<BalloonSettings>): Promise<void> {
    const { area = 'hesse', progress = DEFAULT_FLIGHT_PROGRESS } = plan;
    const flight = createFlight(this.areas[area].flightLine, progress);
    const { clock } = this;
    const relayUrl = this.relay.url;
    const relay = createRelayClient({ baseUrl: relayUrl, fetch, clock });
    this.pilot ??= await SimulatedPilot.startSharing({ relay, relayUrl, clock }, flight);
    this.pilot.flight = flight;
    Object.assign(this.pilot.settings, settings);
    await this.pilot.uploadFix();
  }

  private getPilot(): SimulatedPilot {
    if (!this.pilot) throw new Error('No balloon is sharing: call launchBalloon first');
    return this.pilot;
  }
}
