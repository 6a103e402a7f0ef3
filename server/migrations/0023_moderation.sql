-- Grows with each edit, so that a moderator cannot approve text that they have not seen.
ALTER TABLE cases ADD COLUMN revision integer NOT NULL DEFAULT 1;

CREATE INDEX cases_queue_index ON cases (status, created_at, id) WHERE status <> 'approved';
CREATE INDEX cases_pending_point_index ON cases USING gist (point) WHERE status = 'pending';
CREATE INDEX users_suspended_index ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

CREATE TYPE moderation_action_type AS ENUM (
  'approve_case', 'reject_case', 'edit_case', 'check_access', 'unpublish_case', 'republish_case',
  'close_reports', 'hide_comment', 'keep_comment', 'suspend_user', 'reinstate_user'
);

CREATE TABLE moderation_actions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  type moderation_action_type NOT NULL,
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  case_id uuid REFERENCES cases ON DELETE SET NULL,
  comment_id uuid REFERENCES comments ON DELETE SET NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX moderation_actions_moderator_id_index ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_case_id_index ON moderation_actions (case_id);
CREATE INDEX moderation_actions_comment_id_index ON moderation_actions (comment_id);
CREATE INDEX moderation_actions_user_id_index ON moderation_actions (user_id);
