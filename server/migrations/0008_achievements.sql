-- code names an entry of ACHIEVEMENT_DEFINITIONS in the achievements module.
CREATE TABLE user_achievements (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL,
  progress integer NOT NULL CHECK (progress >= 0),
  unlocked_at timestamptz(3),
  PRIMARY KEY (user_id, code)
);
