import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateShares1799600000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE shares (
        id_hash text COLLATE "C" PRIMARY KEY,
        write_token_hash text NOT NULL,
        created_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX shares_expires_at_index ON shares (expires_at);

      CREATE TABLE share_id_reservations (
        id_hash text COLLATE "C" PRIMARY KEY,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX share_id_reservations_expires_at_index ON share_id_reservations (expires_at);

      -- UNLOGGED keeps positions out of the write-ahead log, replicas and physical backups.
      CREATE UNLOGGED TABLE fixes (
        share_id_hash text COLLATE "C" PRIMARY KEY,
        recorded_at timestamptz NOT NULL,
        measurements jsonb NOT NULL,
        CONSTRAINT fixes_share_key FOREIGN KEY (share_id_hash) REFERENCES shares ON DELETE CASCADE
      ) WITH (fillfactor = 50);
      -- ANALYZE would copy sample positions into pg_statistic, which is logged.
      ALTER TABLE fixes ALTER COLUMN measurements SET STATISTICS 0;

      -- The schema that @socket.io/postgres-adapter requires.
      CREATE UNLOGGED TABLE socket_io_attachments (
        id bigserial UNIQUE,
        created_at timestamptz DEFAULT now(),
        payload bytea
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'DROP TABLE socket_io_attachments, fixes, share_id_reservations, shares',
    );
  }
}
