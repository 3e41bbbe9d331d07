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
        attempt_hash text,
        device_kind text NOT NULL,
        device_name text NOT NULL,
        is_ended boolean NOT NULL DEFAULT false,
        confirmed_at timestamptz NOT NULL DEFAULT now(),
        refreshed_at timestamptz NOT NULL DEFAULT now(),
        created_at timestamptz NOT NULL DEFAULT now(),
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);
      CREATE INDEX ON sessions (expires_at);

      CREATE TABLE erasures (family_hash text PRIMARY KEY);

      CREATE TABLE email_codes (
        id uuid PRIMARY KEY,
        email text NOT NULL,
        purpose text NOT NULL,
        code_hash text NOT NULL,
        is_long boolean NOT NULL,
        tries integer NOT NULL DEFAULT 0,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON email_codes (email);

      CREATE TABLE data_keys (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        key_id text NOT NULL,
        proof_hash text NOT NULL,
        recovery_wrap text NOT NULL,
        ring_wraps jsonb NOT NULL,
        password_wrap text,
        is_password_current boolean NOT NULL DEFAULT false,
        is_code_saved boolean NOT NULL,
        is_vouched boolean NOT NULL,
        created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
        PRIMARY KEY (user_id, key_id)
      );

      CREATE TABLE identities (
        user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        provider text NOT NULL,
        subject text NOT NULL,
        email text,
        grants jsonb NOT NULL,
        PRIMARY KEY (user_id, provider),
        UNIQUE (provider, subject)
      );

      CREATE TABLE provider_flows (
        state_hash text PRIMARY KEY,
        provider text NOT NULL,
        challenge text NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE provider_tickets (
        ticket_hash text PRIMARY KEY,
        challenge text NOT NULL,
        provider text NOT NULL,
        subject text NOT NULL,
        email text,
        grants jsonb NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE revocations (
        sealed_token text PRIMARY KEY,
        provider text NOT NULL,
        client_id text NOT NULL,
        expires_at timestamptz NOT NULL
      );
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP TABLE revocations, provider_tickets, provider_flows, identities, data_keys, email_codes, erasures,
        sessions, logins, profiles
    `);
  }
}
