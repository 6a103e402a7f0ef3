CREATE TABLE comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  hidden boolean NOT NULL DEFAULT false,
  -- Set while the comment is in the moderation queue.
  queued_at timestamptz(3),
  moderated_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX comments_list_index ON comments (case_id, created_at, id);
CREATE INDEX comments_author_id_index ON comments (author_id);
CREATE INDEX comments_queue_index ON comments (queued_at, id) WHERE queued_at IS NOT NULL;

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE CHECK (blocked_id <> blocker_id),
  blocked_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id)
);

CREATE INDEX blocks_blocked_id_index ON blocks (blocked_id);
