CREATE TYPE user_role AS ENUM ('user', 'moderator');

-- Every timestamp has millisecond precision, so that it survives a round trip through a
-- JavaScript Date in a pagination cursor.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 2 AND 30),
  role user_role NOT NULL DEFAULT 'user',
  premium_expires_at timestamptz(3),
  suspended_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- One live code for each address. Both hashes are HMACs keyed with AUTH_SECRET.
CREATE TABLE sign_in_codes (
  email_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
