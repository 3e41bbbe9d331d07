import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Community1799000000004 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE posts (
        id uuid PRIMARY KEY,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        story_id uuid REFERENCES posts,
        author_id uuid REFERENCES profiles ON DELETE SET NULL,
        topic text,
        language text NOT NULL,
        body text,
        status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'deleted')),
        created_at timestamptz NOT NULL DEFAULT now(),
        support_count integer NOT NULL DEFAULT 0,
        reply_count integer NOT NULL DEFAULT 0,
        unread_by uuid REFERENCES profiles ON DELETE SET NULL,
        shows_risk boolean NOT NULL DEFAULT false,
        has_worry_notice boolean NOT NULL DEFAULT false,
        has_review_notice boolean NOT NULL DEFAULT false,
        report_count integer NOT NULL DEFAULT 0,
        worry_count integer NOT NULL DEFAULT 0,
        is_screened boolean NOT NULL DEFAULT false,
        may_hide_itself boolean NOT NULL DEFAULT true,
        queue_rank smallint,
        queued_at timestamptz(3),
        verdict text,
        verdict_reason text,
        version integer NOT NULL DEFAULT 0,
        CHECK ((story_id IS NULL) = (topic IS NOT NULL)),
        CHECK ((status = 'deleted') = (body IS NULL)),
        CHECK ((queue_rank IS NULL) = (queued_at IS NULL))
      );
      CREATE INDEX ON posts (seq) WHERE story_id IS NULL AND status = 'visible';
      CREATE INDEX ON posts (topic, seq) WHERE story_id IS NULL AND status = 'visible';
      CREATE INDEX ON posts (language, seq) WHERE story_id IS NULL AND status = 'visible';
      CREATE INDEX ON posts (language, topic, seq) WHERE story_id IS NULL AND status = 'visible';
      CREATE INDEX ON posts (story_id, seq) WHERE story_id IS NOT NULL;
      CREATE INDEX ON posts (author_id, seq);
      CREATE INDEX ON posts (author_id) WHERE has_worry_notice OR has_review_notice;
      CREATE INDEX ON posts (unread_by, story_id) WHERE unread_by IS NOT NULL;
      CREATE INDEX ON posts (queue_rank, queued_at, seq) WHERE queue_rank IS NOT NULL;

      CREATE TABLE supports (
        member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        post_id uuid NOT NULL REFERENCES posts,
        created_at timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY (member_id, post_id)
      );

      CREATE TABLE worries (
        member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        post_id uuid NOT NULL REFERENCES posts,
        created_at timestamptz NOT NULL DEFAULT now(),
        PRIMARY KEY (member_id, post_id)
      );

      CREATE TABLE reports (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        post_id uuid NOT NULL REFERENCES posts,
        reporter_id uuid REFERENCES profiles ON DELETE SET NULL,
        reason text NOT NULL,
        outcome text NOT NULL DEFAULT 'open' CHECK (outcome IN ('open', 'upheld', 'dismissed')),
        created_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (post_id, reporter_id)
      );
      CREATE INDEX ON reports (reporter_id, outcome);

      CREATE TABLE blocks (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        blocker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        blocked_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        created_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (blocker_id, blocked_id)
      );
      CREATE INDEX ON blocks (blocked_id);

      CREATE TABLE rule_acceptances (
        member_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
        created_at timestamptz NOT NULL DEFAULT now()
      );

      CREATE TABLE suspensions (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        seq bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
        member_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
        is_about_sender boolean NOT NULL,
        reason text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now(),
        UNIQUE (member_id, is_about_sender)
      );

      CREATE TABLE rulings (
        seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        moderator_id uuid REFERENCES profiles ON DELETE SET NULL,
        member_id uuid REFERENCES profiles ON DELETE SET NULL,
        is_about_sender boolean NOT NULL DEFAULT false,
        post_id uuid REFERENCES posts,
        action text NOT NULL,
        reason text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
      );
      CREATE INDEX ON rulings (moderator_id);
      CREATE INDEX ON rulings (member_id);

      CREATE TABLE companion_reports (
        id uuid PRIMARY KEY,
        seq bigint GENERATED ALWAYS AS IDENTITY,
        text text,
        language text NOT NULL,
        reason text NOT NULL,
        reported_on date NOT NULL DEFAULT current_date
      );
      CREATE INDEX ON companion_reports (seq) WHERE text IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(
      'DROP TABLE companion_reports, rulings, suspensions, rule_acceptances, blocks, reports, worries, supports, posts',
    );
  }
}
