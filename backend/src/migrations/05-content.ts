import { OFFLINE_KINDS, STARTER_EDITION } from '@remanso/core/content';
import { STARTER_BIODECODING } from '@remanso/core/starter/biodecoding';
import { STARTER_EXERCISES } from '@remanso/core/starter/exercises';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { STARTER_MEAL_PLANS } from '@remanso/core/starter/meal-plans';
import { STARTER_REMINDER_TEXTS } from '@remanso/core/starter/reminder-texts';
import type { MigrationInterface, QueryRunner } from 'typeorm';

const ITEM_COLUMNS = `
  id text PRIMARY KEY,
  ordinal integer GENERATED ALWAYS AS IDENTITY,
  version integer NOT NULL DEFAULT 1,
  removed boolean NOT NULL DEFAULT false`;

/** Runs once, with the migration, so that no later deploy can undo an edit or a removal. */
async function seed(runner: QueryRunner, table: string, items: object[]) {
  const columnOf = (field: string) => runner.dataSource.namingStrategy.columnName(field, undefined, []);
  const rows = items.map((item) =>
    Object.fromEntries(Object.entries(item).map(([field, value]) => [columnOf(field), value])),
  );
  const columns = Object.keys({ id: '', ...rows[0] }).join(', ');
  await runner.query(
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

export class Content1799000000005 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE hotlines (${ITEM_COLUMNS},
        country text NOT NULL,
        name jsonb NOT NULL,
        phone text NOT NULL,
        dial text NOT NULL,
        channel text NOT NULL,
        menu_option text,
        sms_keyword text,
        hours jsonb,
        languages text[] NOT NULL,
        region jsonb,
        is_emergency boolean NOT NULL,
        priority integer NOT NULL,
        sources text[] NOT NULL,
        confirmed_on date
      );

      CREATE TABLE exercises (${ITEM_COLUMNS},
        category text NOT NULL,
        title jsonb NOT NULL,
        summary jsonb NOT NULL,
        minutes integer NOT NULL,
        pattern jsonb,
        steps jsonb NOT NULL
      );

      CREATE TABLE meal_plans (${ITEM_COLUMNS},
        period text NOT NULL,
        title jsonb NOT NULL,
        summary jsonb NOT NULL,
        days jsonb NOT NULL
      );

      CREATE TABLE biodecoding_entries (${ITEM_COLUMNS},
        body_area text NOT NULL,
        signal jsonb NOT NULL,
        theme jsonb NOT NULL,
        questions jsonb NOT NULL
      );

      CREATE TABLE reminder_texts (${ITEM_COLUMNS},
        language text NOT NULL,
        tone text NOT NULL,
        text text NOT NULL
      );

      CREATE TABLE therapists (${ITEM_COLUMNS},
        name text NOT NULL,
        credentials jsonb NOT NULL,
        about jsonb,
        license_number text NOT NULL,
        license_region text NOT NULL,
        countries text[] NOT NULL,
        languages text[] NOT NULL,
        specialties text[] NOT NULL,
        modality text NOT NULL,
        fee_min numeric(11, 2) NOT NULL,
        fee_max numeric(11, 2) NOT NULL,
        currency text NOT NULL,
        contact_url text,
        messaging_url text,
        phone text,
        verified boolean NOT NULL GENERATED ALWAYS AS (verified_at IS NOT NULL) STORED,
        verified_at timestamptz,
        verified_by uuid REFERENCES profiles ON DELETE SET NULL,
        CHECK (verified_at IS NULL OR (license_number <> '' AND license_region <> ''))
      );
      CREATE INDEX ON therapists (name, id) WHERE verified AND NOT removed;
      CREATE INDEX ON therapists (verified_by);

      CREATE TABLE content_editions (
        kind text PRIMARY KEY,
        edition text NOT NULL
      );

      CREATE TABLE audit_entries (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        subject text NOT NULL,
        action text NOT NULL,
        item_id text,
        title jsonb,
        member_id uuid REFERENCES profiles ON DELETE SET NULL,
        differences jsonb NOT NULL DEFAULT '[]',
        admin_id uuid REFERENCES profiles ON DELETE SET NULL,
        at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON audit_entries (subject, id);
      CREATE INDEX ON audit_entries (item_id, id);
      CREATE INDEX ON audit_entries (member_id);
      CREATE INDEX ON audit_entries (admin_id);

      CREATE INDEX profiles_typed_alias ON profiles (lower(alias));
      CREATE INDEX profiles_staff ON profiles (role) WHERE role <> 'member';
    `);
    await runner.query('INSERT INTO content_editions SELECT unnest($1::text[]), $2', [
      OFFLINE_KINDS,
      STARTER_EDITION,
    ]);
    await seed(runner, 'hotlines', STARTER_HOTLINES);
    await seed(runner, 'exercises', STARTER_EXERCISES);
    await seed(runner, 'meal_plans', STARTER_MEAL_PLANS);
    await seed(runner, 'biodecoding_entries', STARTER_BIODECODING);
    await seed(runner, 'reminder_texts', STARTER_REMINDER_TEXTS);
  }

  async down(runner: QueryRunner) {
    await runner.query(`
      DROP INDEX profiles_typed_alias, profiles_staff;
      DROP TABLE audit_entries, content_editions, therapists, reminder_texts, biodecoding_entries, meal_plans,
        exercises, hotlines;
    `);
  }
}
