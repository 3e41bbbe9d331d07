import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Records1799000000002 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE revisions (
        user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
        latest bigint NOT NULL
      );

      CREATE TABLE records (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        id uuid NOT NULL,
        kind text NOT NULL,
        revision bigint NOT NULL,
        version jsonb NOT NULL,
        at timestamptz NOT NULL,
        fields jsonb,
        sealed text,
        PRIMARY KEY (user_id, id)
      );
      CREATE UNIQUE INDEX ON records (user_id, revision);
      CREATE INDEX ON records (user_id, kind, at) WHERE fields IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE records, revisions');
  }
}
