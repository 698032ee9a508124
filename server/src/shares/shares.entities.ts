import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import type { PositionFix } from './shares.dto.js';

/** The ID grants read access and the token write access, so only their hashes are stored. */
@Entity('shares')
export class ShareEntity {
  @PrimaryColumn('text', { name: 'id_hash', collation: 'C' })
  idHash!: string;

  @Column('text', { name: 'write_token_hash' })
  writeTokenHash!: string;

  @Column('timestamptz', { name: 'created_at' })
  createdAt!: Date;

  @Index('shares_expires_at_index')
  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}

/** Outlives its share, so that nobody can register the ID again and feed the old link. */
@Entity('share_id_reservations')
export class ShareIdReservationEntity {
  @PrimaryColumn('text', { name: 'id_hash', collation: 'C' })
  idHash!: string;

  @Index('share_id_reservations_expires_at_index')
  @Column('timestamptz', { name: 'expires_at' })
  expiresAt!: Date;
}

export type Measurements = Omit<PositionFix, 'shareId' | 'recordedAt'>;

/** A share's latest fix. The database deletes it with its share. */
@Entity('fixes')
export class FixEntity {
  @PrimaryColumn('text', { name: 'share_id_hash', collation: 'C' })
  @ForeignKey(() => ShareEntity, { name: 'fixes_share_key', onDelete: 'CASCADE' })
  shareIdHash!: string;

  @Column('timestamptz', { name: 'recorded_at' })
  recordedAt!: Date;

  @Column('jsonb')
  measurements!: Measurements;
}
