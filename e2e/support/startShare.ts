import { randomBytes } from 'node:crypto';
import { buildShareLink, generateShareId, type PositionFix } from '@downwind/core';
import type { Relay } from './startRelay';

export type FixOverrides = Partial<PositionFix> & { ageMs?: number };

/** A share on the relay, with the test as its pilot. */
export interface TestShare {
  id: string;
  link: string;
  /** A fix that is `ageMs` old on the relay's clock. */
  createFix(overrides?: FixOverrides): PositionFix;
  postFix(overrides?: FixOverrides): Promise<void>;
  stop(): Promise<void>;
}

export async function startShare(relay: Relay): Promise<TestShare> {
  const { id, writeToken } = await relay.client.createShare(generateShareId(randomBytes));

  function createFix({ ageMs = 0, ...overrides }: FixOverrides = {}): PositionFix {
    return {
      shareId: id,
      lat: 49.856,
      lon: 8.8135,
      altM: 412,
      speedMs: 4.5,
      courseDeg: 74,
      accuracyM: 4,
      recordedAt: new Date(relay.getTimeMs() - ageMs).toISOString(),
      ...overrides,
    };
  }

  return {
    id,
    link: buildShareLink(relay.url, id),
    createFix,
    postFix: (overrides) => relay.client.postFix(createFix(overrides), writeToken),
    stop: () => relay.client.deleteShare(id, writeToken),
  };
}
