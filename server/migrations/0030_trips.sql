CREATE TYPE trip_mode AS ENUM ('manual', 'surprise');

CREATE TABLE trips (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  mode trip_mode NOT NULL,
  origin jsonb CHECK (origin ?& ARRAY['name', 'lat', 'lng']),
  destination jsonb CHECK (destination ?& ARRAY['name', 'lat', 'lng']),
  -- A cache: route_key is a hash of the points and the road network that route was calculated for.
  route jsonb NOT NULL,
  route_key text NOT NULL,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX trips_owner_id_index ON trips (owner_id, updated_at, id);

CREATE TABLE trip_stops (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  stop_index integer NOT NULL CHECK (stop_index BETWEEN 0 AND 24),
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  PRIMARY KEY (trip_id, stop_index),
  UNIQUE (case_id, trip_id)
);
