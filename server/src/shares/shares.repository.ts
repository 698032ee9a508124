import { Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { DataSource, LessThanOrEqual } from 'typeorm';
import { getErrorCode } from '../common/error-log.js';
import { queryPrepared } from '../database/pool.js';
import { throwUnavailable } from '../database/throw-unavailable.js';
import { type FixEntity, ShareEntity, ShareIdReservationEntity } from './shares.entities.js';

const FOREIGN_KEY_VIOLATION = '23503';

export type ShareCredentials = Pick<ShareEntity, 'idHash' | 'writeTokenHash'>;
export type StoredFix = Pick<FixEntity, 'recordedAt' | 'measurements'>;

export interface StoredShare {
  expiresAt: Date;
  fix: StoredFix | null;
}

export interface WriteResult {
  isAuthorized: boolean;
  /** False if the token is wrong, or if a newer fix or a concurrent deletion came first. */
  isApplied: boolean;
}

/** The live share with ID hash $1 at time $3, and whether $2 is its token's hash. */
const LIVE_SHARE_QUERY = `
  SELECT id_hash, write_token_hash = $2 AS is_authorized
  FROM shares WHERE id_hash = $1 AND expires_at > $3`;

const WRITE_RESULT_QUERY = `
  SELECT is_authorized AS "isAuthorized", EXISTS (SELECT FROM written) AS "isApplied" FROM share`;

/**
 * Each operation is one statement: it is atomic, takes one round trip, and cannot leave a
 * transaction open on a pooled connection when it times out. An expired share counts as absent.
 * The two statements that run for every poll and upload are prepared once per connection. TypeORM
 * cannot name a statement, so they use its pool directly.
 */
@Injectable()
export class SharesRepository {
  constructor(
    private readonly dataSource: DataSource,
    private readonly pool: Pool,
  ) {}

  /** Returns false if the ID is reserved by a live or recently ended share. */
  async insertShare(share: ShareEntity, reservedUntil: Date): Promise<boolean> {
    const rows = await this.query(
      `WITH reservation AS (
         INSERT INTO share_id_reservations (id_hash, expires_at) VALUES ($1, $5)
         ON CONFLICT DO NOTHING RETURNING id_hash
       )
       INSERT INTO shares (id_hash, write_token_hash, created_at, expires_at)
       SELECT id_hash, $2, $3, $4 FROM reservation RETURNING id_hash`,
      [share.idHash, share.writeTokenHash, share.createdAt, share.expiresAt, reservedUntil],
    );
    return rows.length > 0;
  }

  async findShare(idHash: string, now: Date): Promise<StoredShare | null> {
    type Row = { expiresAt: Date } & (StoredFix | { recordedAt: null });
    const rows = await queryPrepared<Row>(this.pool, {
      name: 'find_share',
      text: `SELECT expires_at AS "expiresAt", recorded_at AS "recordedAt", measurements
       FROM shares LEFT JOIN fixes ON share_id_hash = id_hash
       WHERE id_hash = $1 AND expires_at > $2`,
      values: [idHash, now],
    }).catch(throwUnavailable);
    const row = rows.at(0);
    return row ? { expiresAt: row.expiresAt, fix: row.recordedAt === null ? null : row } : null;
  }

  /** Stores the fix unless a newer one is stored. Returns null if the share is absent. */
  async saveFix(share: ShareCredentials, fix: StoredFix, now: Date): Promise<WriteResult | null> {
    try {
      const rows = await queryPrepared<WriteResult>(this.pool, {
        name: 'save_fix',
        text: `WITH share AS (${LIVE_SHARE_QUERY}), written AS (
           INSERT INTO fixes (share_id_hash, recorded_at, measurements)
           SELECT id_hash, $4, $5 FROM share WHERE is_authorized
           ON CONFLICT (share_id_hash) DO UPDATE
           SET recorded_at = excluded.recorded_at, measurements = excluded.measurements
           WHERE fixes.recorded_at <= excluded.recorded_at
           RETURNING 1
         ) ${WRITE_RESULT_QUERY}`,
        values: [share.idHash, share.writeTokenHash, now, fix.recordedAt, fix.measurements],
      });
      return rows.at(0) ?? null;
    } catch (error) {
      // The share was deleted while this statement ran.
      if (getErrorCode(error) === FOREIGN_KEY_VIOLATION) return null;
      return throwUnavailable(error);
    }
  }

  /** Deletes the share with its fix. Returns null if the share is absent. */
  async deleteShare(
    share: ShareCredentials,
    now: Date,
    reservedUntil: Date,
  ): Promise<WriteResult | null> {
    const rows = await this.query<WriteResult>(
      `WITH share AS (${LIVE_SHARE_QUERY}), written AS (
         DELETE FROM shares WHERE id_hash IN (SELECT id_hash FROM share WHERE is_authorized)
         RETURNING id_hash
       ), reservation AS (
         UPDATE share_id_reservations SET expires_at = $4
         WHERE id_hash IN (SELECT id_hash FROM written)
       ) ${WRITE_RESULT_QUERY}`,
      [share.idHash, share.writeTokenHash, now, reservedUntil],
    );
    return rows.at(0) ?? null;
  }

  async deleteExpired(now: Date): Promise<void> {
    for (const entity of [ShareEntity, ShareIdReservationEntity]) {
      await this.dataSource.manager
        .delete(entity, { expiresAt: LessThanOrEqual(now) })
        .catch(throwUnavailable);
    }
  }

  /** Those of `idHashes` that belong to no share. */
  async findAbsentHashes(idHashes: string[]): Promise<string[]> {
    const rows = await this.query<{ idHash: string }>(
      `SELECT unnest(string_to_array($1, ',')) AS "idHash" EXCEPT SELECT id_hash FROM shares`,
      // pg would escape each element of an array, which blocks the relay for thousands of hashes.
      [idHashes.join()],
    );
    return rows.map((row) => row.idHash);
  }

  private query<Row>(sql: string, parameters: unknown[]): Promise<Row[]> {
    return this.dataSource.query<Row[]>(sql, parameters).catch(throwUnavailable);
  }
}
