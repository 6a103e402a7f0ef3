-- cases.photo_ids holds the order. A row with no case_id is deleted, with its files, after a day.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  case_id uuid REFERENCES cases ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX photos_owner_id_index ON photos (owner_id);
CREATE INDEX photos_case_id_index ON photos (case_id);
