import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Companion1799000000006 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE turn_locks (
        user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
        holder uuid NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE counted_turns (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        fingerprint text NOT NULL,
        retries_left integer NOT NULL,
        expires_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, fingerprint)
      );

      CREATE TABLE crisis_card_counts (
        day date PRIMARY KEY,
        shown integer NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE crisis_card_counts, counted_turns, turn_locks');
  }
}
