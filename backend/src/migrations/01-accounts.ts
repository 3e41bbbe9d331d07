import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799000000001 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE profiles (
        id uuid PRIMARY KEY,
        alias text NOT NULL UNIQUE,
        language text NOT NULL CHECK (language IN ('en', 'es', 'zh')),
        country text NOT NULL,
        time_zone text NOT NULL,
        role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator', 'admin')),
        suspended boolean NOT NULL DEFAULT false,
        reminder_on boolean NOT NULL DEFAULT false,
        reminder_time text NOT NULL DEFAULT '20:00',
        consent_version integer NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE logins (
        user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
        email text NOT NULL UNIQUE,
        credential_hash text NOT NULL
      );

      CREATE TABLE sessions (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        family_hash text NOT NULL UNIQUE,
        access_hash text NOT NULL UNIQUE,
        refresh_hash text NOT NULL,
        previous_hash text,
        refreshed_at timestamptz NOT NULL DEFAULT now(),
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON sessions (user_id);

      CREATE TABLE email_codes (
        id uuid PRIMARY KEY,
        email text NOT NULL,
        code_hash text NOT NULL,
        tries integer NOT NULL DEFAULT 0,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE data_keys (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        key_id text NOT NULL,
        password_wrap text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY (user_id, key_id)
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query('DROP TABLE data_keys, email_codes, sessions, logins, profiles');
  }
}
