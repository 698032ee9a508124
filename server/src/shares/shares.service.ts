import { Injectable } from '@nestjs/common';
import { Subject } from 'rxjs';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { hashSecret } from '../common/hash.js';
import { generateShareId, generateWriteToken } from './credentials.js';
import type { CreatedShare, FixUpload, PositionFix, ShareSnapshot } from './shares.dto.js';
import {
  type ShareCredentials,
  SharesRepository,
  type StoredFix,
  type WriteResult,
} from './shares.repository.js';

const HOUR_MS = 3_600_000;
const SHARE_LIFETIME_MS = 4 * HOUR_MS;
const MAX_FIX_AGE_MS = 4 * HOUR_MS;
const ID_RESERVATION_MS = 7 * 24 * HOUR_MS;

@Injectable()
export class SharesService {
  /** Fixes that this instance stored. */
  readonly savedFixes = new Subject<PositionFix>();
  /** Shares that this instance deleted, or found to be gone. */
  readonly endedShareIds = new Subject<string>();
  /** Shares that have a viewer on this instance, by the hash under which they are stored. */
  private readonly watchedIdsByHash = new Map<string, string>();

  constructor(
    private readonly repository: SharesRepository,
    private readonly clock: Clock,
  ) {}

  async createShare(id: string = generateShareId()): Promise<CreatedShare> {
    const writeToken = generateWriteToken();
    const createdAt = this.clock.now();
    const expiresAt = addMilliseconds(createdAt, SHARE_LIFETIME_MS);
    const isInserted = await this.repository.insertShare(
      { ...hashCredentials(id, writeToken), createdAt, expiresAt },
      addMilliseconds(expiresAt, ID_RESERVATION_MS),
    );
    if (!isInserted) {
      throw new ApiError('share_id_in_use', 'id: in use, or its share ended within 7 days');
    }
    return {
      id,
      writeToken,
      expiresAt: expiresAt.toISOString(),
      serverTime: createdAt.toISOString(),
    };
  }

  async getSnapshot(id: string): Promise<ShareSnapshot> {
    const now = this.clock.now();
    const share = await this.repository.findShare(hashSecret(id), now);
    if (!share) throw createNotFoundError();
    return {
      fix: share.fix && !isTooOld(share.fix, now) ? toPositionFix(id, share.fix) : null,
      expiresAt: share.expiresAt.toISOString(),
      serverTime: now.toISOString(),
    };
  }

  async saveFix(id: string, writeToken: string, upload: FixUpload): Promise<void> {
    const { shareId = id, recordedAt, ...measurements } = upload;
    if (shareId !== id) {
      throw new ApiError('invalid_request', 'shareId: expected the ID in the path');
    }
    const now = this.clock.now();
    // Stored as sent, a future time would make every later fix count as older.
    const fix = {
      measurements,
      recordedAt: new Date(Math.min(Date.parse(recordedAt), now.getTime())),
    };
    if (isTooOld(fix, now)) {
      // An ended share's 404 takes precedence, because only that stops the pilot's app.
      await this.getSnapshot(id);
      throw new ApiError('invalid_request', 'recordedAt: expected a time within the last 4 hours');
    }
    const result = await this.repository.saveFix(hashCredentials(id, writeToken), fix, now);
    assertAuthorized(result);
    if (result.isApplied) this.savedFixes.next(toPositionFix(id, fix));
  }

  async deleteShare(id: string, writeToken: string): Promise<void> {
    const now = this.clock.now();
    const reservedUntil = addMilliseconds(now, ID_RESERVATION_MS);
    assertAuthorized(
      await this.repository.deleteShare(hashCredentials(id, writeToken), now, reservedUntil),
    );
    this.endedShareIds.next(id);
  }

  watchShare(id: string): void {
    this.watchedIdsByHash.set(hashSecret(id), id);
  }

  unwatchShare(id: string): void {
    this.watchedIdsByHash.delete(hashSecret(id));
  }

  /**
   * Deletes expired shares, then reports the watched shares that are gone. This reads the
   * database instead of relying on a message from the deleting instance, which can be lost.
   */
  async sweepShares(): Promise<void> {
    await this.repository.deleteExpired(this.clock.now());
    const endedHashes = await this.repository.findAbsentHashes([...this.watchedIdsByHash.keys()]);
    for (const idHash of endedHashes) {
      const id = this.watchedIdsByHash.get(idHash);
      if (id) this.endedShareIds.next(id);
    }
  }
}

function createNotFoundError(): ApiError {
  return new ApiError('share_not_found', 'The share has ended or never existed');
}

function assertAuthorized(result: WriteResult | null): asserts result is WriteResult {
  if (!result) throw createNotFoundError();
  if (!result.isAuthorized) {
    throw new ApiError(
      'invalid_token',
      "Authorization: expected Bearer and the share's writeToken",
    );
  }
}

function hashCredentials(id: string, writeToken: string): ShareCredentials {
  return { idHash: hashSecret(id), writeTokenHash: hashSecret(writeToken) };
}

function isTooOld(fix: StoredFix, now: Date): boolean {
  return now.getTime() - fix.recordedAt.getTime() > MAX_FIX_AGE_MS;
}

function toPositionFix(shareId: string, fix: StoredFix): PositionFix {
  return { shareId, ...fix.measurements, recordedAt: fix.recordedAt.toISOString() };
}

function addMilliseconds(date: Date, durationMs: number): Date {
  return new Date(date.getTime() + durationMs);
}
