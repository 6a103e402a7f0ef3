CREATE TYPE place_kind AS ENUM ('state', 'town');

CREATE TABLE places (
  kind place_kind NOT NULL,
  name text NOT NULL,
  state text NOT NULL CHECK (state ~ '^[A-Z]{2}$'),
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  -- 0 where the source gives none.
  population integer NOT NULL,
  point geography NOT NULL GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_words tsvector NOT NULL GENERATED ALWAYS AS (get_search_words(name)) STORED,
  PRIMARY KEY (kind, state, name)
);

CREATE INDEX places_point_index ON places USING gist (point);
CREATE INDEX places_search_words_index ON places USING gin (search_words);
CREATE INDEX places_search_trigram_index ON places USING gin (search_text gin_trgm_ops);

CREATE TABLE zip_codes (
  code text PRIMARY KEY,
  name text NOT NULL,
  state text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL
);
