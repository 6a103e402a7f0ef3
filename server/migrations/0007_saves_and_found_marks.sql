CREATE TABLE saved_cases (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  saved_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, case_id)
);

CREATE INDEX saved_cases_list_index ON saved_cases (user_id, saved_at, case_id);
CREATE INDEX saved_cases_case_id_index ON saved_cases (case_id);

CREATE TABLE found_marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  found_at timestamptz(3) NOT NULL,
  found_lat float8 NOT NULL CHECK (found_lat BETWEEN -90 AND 90),
  found_lng float8 NOT NULL CHECK (found_lng BETWEEN -180 AND 180),
  PRIMARY KEY (user_id, case_id)
);

CREATE INDEX found_marks_list_index ON found_marks (user_id, found_at, case_id);
CREATE INDEX found_marks_case_id_index ON found_marks (case_id);
