CREATE EXTENSION IF NOT EXISTS postgis;
CREATE EXTENSION IF NOT EXISTS btree_gin;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Lower-case words separated by single spaces, without accents or punctuation.
CREATE FUNCTION fold_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(
  replace(replace(lower(unaccent('unaccent', input)), '''', ''), '&', ' and '),
  '[^[:alnum:]]+', ' ', 'g'
));

-- An abbreviation is expanded only before another word, so that "mothman st" stays a prefix of
-- "mothman statue".
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN ltrim(
  replace(replace(replace(replace(
    ' ' || fold_text(input),
    ' st ', ' saint '), ' ste ', ' sainte '), ' ft ', ' fort '), ' mt ', ' mount ')
);

-- Every prefix of every word. GIN skips through the rows of a common exact key, but reads all rows
-- of a prefix key such as 'the:*'.
CREATE FUNCTION get_search_words(input text) RETURNS tsvector
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN array_to_tsvector(ARRAY(
  SELECT left(word, generate_series(1, length(word)))
  FROM string_to_table(normalize_search_text(input), ' ') AS word
));

-- Matches a get_search_words vector in which every word of input is the prefix of some word.
CREATE FUNCTION get_word_prefix_query(input text) RETURNS tsquery
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN replace(nullif(normalize_search_text(input), ''), ' ', ' & ')::tsquery;
