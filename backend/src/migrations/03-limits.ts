import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Limits1799000000003 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE rate_counters (
        key_hash text PRIMARY KEY,
        used integer NOT NULL,
        resets_at timestamptz NOT NULL
      );

      CREATE TABLE daily_counters (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        name text NOT NULL,
        used integer NOT NULL,
        time_zone text NOT NULL,
        resets_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, name)
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE daily_counters, rate_counters');
  }
}
