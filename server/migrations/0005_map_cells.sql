-- Totals of approved cases for each cell of a 2^level by 2^level grid over project_to_map, so that
-- a wide map view reads a bounded number of rows. A row stays when its count returns to zero.
CREATE TABLE map_cells (
  level smallint NOT NULL,
  cell_x integer NOT NULL,
  cell_y integer NOT NULL,
  category category NOT NULL,
  is_any_time boolean NOT NULL,
  case_count integer NOT NULL,
  lat_sum float8 NOT NULL,
  lng_sum float8 NOT NULL,
  PRIMARY KEY (level, cell_x, cell_y, category, is_any_time)
);

CREATE FUNCTION get_cell_index(map_coordinate float8, level integer) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN greatest(0, least((1 << level) - 1, floor(map_coordinate * (1 << level))::integer));

-- Runs once for each statement and writes in key order, so that concurrent statements cannot
-- deadlock. Level 14 is MAX_GRID_LEVEL in the discovery module.
CREATE FUNCTION update_map_cells() RETURNS trigger
LANGUAGE plpgsql AS $function$
DECLARE
  added CONSTANT text := 'SELECT *, 1 AS delta FROM new_cases';
  removed CONSTANT text := 'SELECT *, -1 AS delta FROM old_cases';
BEGIN
  EXECUTE format(
    $query$
      WITH net_changes AS (
        SELECT lat, lng, ST_X(map_point) AS map_x, ST_Y(map_point) AS map_y, category,
          access_type IS NOT DISTINCT FROM 'any_time' AS is_any_time, sum(delta)::integer AS delta
        FROM (%s) AS changes
        WHERE status = 'approved'
        GROUP BY 1, 2, 3, 4, 5, 6
        HAVING sum(delta) <> 0
      )
      INSERT INTO map_cells
      SELECT level, get_cell_index(map_x, level), get_cell_index(map_y, level), category,
        is_any_time, sum(delta), sum(delta * lat), sum(delta * lng)
      FROM net_changes, generate_series(0, 14) AS level
      GROUP BY 1, 2, 3, 4, 5
      ORDER BY 1, 2, 3, 4, 5
      ON CONFLICT ON CONSTRAINT map_cells_pkey DO UPDATE SET
        case_count = map_cells.case_count + excluded.case_count,
        lat_sum = map_cells.lat_sum + excluded.lat_sum,
        lng_sum = map_cells.lng_sum + excluded.lng_sum
    $query$,
    CASE TG_OP
      WHEN 'INSERT' THEN added
      WHEN 'DELETE' THEN removed
      ELSE added || ' UNION ALL ' || removed
    END
  );
  RETURN NULL;
END
$function$;

CREATE TRIGGER cases_insert_map_cells AFTER INSERT ON cases
  REFERENCING NEW TABLE AS new_cases
  FOR EACH STATEMENT EXECUTE FUNCTION update_map_cells();
CREATE TRIGGER cases_update_map_cells AFTER UPDATE ON cases
  REFERENCING OLD TABLE AS old_cases NEW TABLE AS new_cases
  FOR EACH STATEMENT EXECUTE FUNCTION update_map_cells();
CREATE TRIGGER cases_delete_map_cells AFTER DELETE ON cases
  REFERENCING OLD TABLE AS old_cases
  FOR EACH STATEMENT EXECUTE FUNCTION update_map_cells();
