CREATE EXTENSION IF NOT EXISTS pgrouting;

-- A stretch of road between two junctions. A one-way edge runs from source to target.
CREATE TABLE road_edges (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  source bigint NOT NULL CHECK (source >= 0),
  target bigint NOT NULL CHECK (target >= 0),
  length_m double precision NOT NULL CHECK (length_m >= 0),
  time_s double precision NOT NULL CHECK (time_s >= 0),
  is_one_way boolean NOT NULL,
  line geometry(LineString, 4326) NOT NULL
);

CREATE INDEX road_edges_line_index ON road_edges USING gist (line);
