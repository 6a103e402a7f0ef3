CREATE TYPE category AS ENUM (
  'haunting', 'ghost_lore', 'cryptid', 'uap', 'strange_story', 'odd_history'
);
CREATE TYPE access_type AS ENUM ('any_time', 'daylight', 'opening_hours', 'ticketed');
CREATE TYPE verification AS ENUM ('unverified', 'documented');
CREATE TYPE case_status AS ENUM ('pending', 'approved', 'rejected', 'unpublished');
CREATE TYPE case_source AS ENUM ('bundled', 'imported', 'submitted');
CREATE TYPE cover_scene AS ENUM (
  'mansion', 'hotel', 'prison', 'theater', 'ship',
  'cemetery', 'bridge', 'lighthouse', 'battlefield', 'lonely_road',
  'forest_walker', 'lake_monster', 'winged_figure', 'beast', 'swamp_creature',
  'desert_beam', 'night_lights', 'farm_landing', 'radio_dish',
  'dinosaur', 'standing_stones', 'curiosity_cabinet', 'folk_art', 'cave',
  'ghost_town', 'monument', 'fort', 'mine', 'main_street'
);

-- Web Mercator scaled so that the map is the unit square, with x growing east and y north.
CREATE FUNCTION project_to_map(lng float8, lat float8) RETURNS geometry
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ST_MakePoint(0.5 + lng / 360, 0.5 + asinh(tan(radians(lat))) / (2 * pi()));

CREATE TABLE cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
  category category NOT NULL,
  story text NOT NULL CHECK (char_length(story) BETWEEN 20 AND 5000),
  locality text NOT NULL CHECK (char_length(locality) <= 100),
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  access_lat float8 NOT NULL CHECK (access_lat BETWEEN -90 AND 90),
  access_lng float8 NOT NULL CHECK (access_lng BETWEEN -180 AND 180),
  access_note text NOT NULL CHECK (char_length(access_note) <= 500),
  access_type access_type,
  access_checked_at timestamptz(3),
  safety_note text CHECK (char_length(safety_note) <= 500),
  verification verification NOT NULL DEFAULT 'unverified',
  cover_scene cover_scene,
  photo_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_ids) <= 5),
  status case_status NOT NULL DEFAULT 'pending',
  reject_reason text,
  source case_source NOT NULL,
  -- Null for a submitted case, which is credited to author_id.
  credit text,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  -- Time of the last change by a moderator. Seeding skips a row on which it is set.
  moderated_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),

  point geography NOT NULL GENERATED ALWAYS AS (ST_Point(lng, lat, 4326)::geography) STORED,
  map_point geometry NOT NULL GENERATED ALWAYS AS (project_to_map(lng, lat)) STORED,
  geohash text NOT NULL GENERATED ALWAYS AS (ST_GeoHash(ST_Point(lng, lat, 4326), 6)) STORED,
  state text GENERATED ALWAYS AS (substring(locality FROM ', ([A-Z]{2})$')) STORED,
  search_text text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED,
  search_words tsvector NOT NULL GENERATED ALWAYS AS (get_search_words(title)) STORED,

  -- The extra millimeter covers the difference between the Earth radii of PostGIS and Turf.
  CONSTRAINT cases_access_point_within_2_km CHECK (
    ST_Distance(point, ST_Point(access_lng, access_lat, 4326)::geography, false) <= 2000.001
  )
);

CREATE INDEX cases_point_index ON cases USING gist (point) WHERE status = 'approved';
-- With the filter columns in these indexes, a filter that few cases pass reads only their rows.
CREATE INDEX cases_map_point_index ON cases USING gist (map_point, category)
  WHERE status = 'approved';
CREATE INDEX cases_map_point_any_time_index ON cases USING gist (map_point, category)
  WHERE status = 'approved' AND access_type = 'any_time';
CREATE STATISTICS cases_filter_statistics (mcv) ON category, access_type FROM cases;

CREATE INDEX cases_search_prefix_index ON cases (search_text) WHERE status = 'approved';
CREATE INDEX cases_search_state_index ON cases (state, search_text) WHERE status = 'approved';
CREATE INDEX cases_search_words_index ON cases USING gin (search_words, state)
  WHERE status = 'approved';
CREATE INDEX cases_search_trigram_index ON cases USING gin (search_text gin_trgm_ops)
  WHERE status = 'approved';
CREATE INDEX cases_author_id_index ON cases (author_id, created_at) WHERE author_id IS NOT NULL;
