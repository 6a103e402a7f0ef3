CREATE TABLE comment_reports (
  comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL CHECK (char_length(reason) <= 500),
  -- A cleared report no longer counts. The row stays so that its reporter cannot report again.
  is_cleared boolean NOT NULL DEFAULT false,
  PRIMARY KEY (comment_id, reporter_id)
);

CREATE INDEX comment_reports_reporter_id_index ON comment_reports (reporter_id);

CREATE TYPE case_report_reason AS ENUM (
  'private_property', 'unsafe', 'closed_or_gone', 'wrong_location', 'offensive', 'other'
);

-- Open reports only: a moderator's decision deletes them.
CREATE TABLE case_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason case_report_reason NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (case_id, reporter_id)
);

CREATE INDEX case_reports_reporter_id_index ON case_reports (reporter_id);
