-- Equal for titles that differ only in case, accents, spaces and punctuation. A title of symbols
-- alone stands for itself. The hash keeps a title of any length within the size of an index entry.
CREATE FUNCTION get_title_key(title text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN md5(coalesce(nullif(replace(normalize_search_text(title), ' ', ''), ''), title));

-- Every row that an import has added. It outlives the row's draft and any edit of its case, so
-- that importing the same file again adds nothing.
CREATE TABLE imported_rows (
  id uuid PRIMARY KEY,
  title_key text NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  file_name text NOT NULL,
  row_number integer NOT NULL
);

CREATE INDEX imported_rows_duplicate_index ON imported_rows (title_key, lat);
CREATE INDEX cases_duplicate_index ON cases (get_title_key(title), lat);

-- Imported rows that wait for a moderator. Text has no length limit until it is published.
CREATE TABLE case_drafts (
  id uuid PRIMARY KEY REFERENCES imported_rows ON DELETE CASCADE,
  queue_position bigint NOT NULL UNIQUE GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL CHECK (title <> ''),
  category category,
  story text,
  locality text,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  access_lat float8 CHECK (access_lat BETWEEN -90 AND 90),
  access_lng float8 CHECK (access_lng BETWEEN -180 AND 180),
  access_note text,
  access_type access_type,
  safety_note text,
  verification verification,
  cover_scene cover_scene,
  credit text,
  -- 300 characters keep a word below the 2 kB limit of a lexeme.
  search_words tsvector NOT NULL GENERATED ALWAYS AS (get_search_words(left(title, 300))) STORED
);

CREATE INDEX case_drafts_search_words_index ON case_drafts USING gin (search_words);

ALTER TYPE moderation_action_type ADD VALUE 'publish_draft';
ALTER TYPE moderation_action_type ADD VALUE 'discard_draft';
ALTER TABLE moderation_actions ADD COLUMN imported_row_id uuid REFERENCES imported_rows
  ON DELETE SET NULL;

CREATE INDEX moderation_actions_imported_row_id_index ON moderation_actions (imported_row_id);
