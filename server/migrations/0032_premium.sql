-- users.premium_expires_at mirrors the latest of this column and the user's subscriptions.
ALTER TABLE users ADD COLUMN complimentary_expires_at timestamptz(3);

-- id is the store's own identifier, so a subscription serves one account at a time.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX subscriptions_user_id_index ON subscriptions (user_id);
