import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { Road } from './roadFile.js';

const METERS_PER_SECOND_PER_MPH = 0.44704;

/** Returns a number that changes with each import, and 0 when no roads are loaded. */
export async function getRoadNetworkVersion(db: Database): Promise<number> {
  const newestEdge = await db
    .selectFrom('roadEdges')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newestEdge?.id ?? 0;
}

export async function createStagingTable(transaction: Database): Promise<void> {
  await sql`
    CREATE TEMPORARY TABLE staged_roads (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      speed_mph double precision NOT NULL,
      is_one_way boolean NOT NULL,
      line geometry(LineString, 4326) NOT NULL
    ) ON COMMIT DROP
  `.execute(transaction);
}

export async function stageRoads(transaction: Database, roads: Road[]): Promise<void> {
  await sql`
    INSERT INTO staged_roads (speed_mph, is_one_way, line)
    SELECT "speedMph", "isOneWay",
      ST_GeomFromGeoJSON(json_build_object('type', 'LineString', 'coordinates', coordinates))
    FROM json_to_recordset(${JSON.stringify(roads)})
      AS road ("speedMph" float8, "isOneWay" boolean, coordinates json)
  `.execute(transaction);
}

/**
 * Splits the staged roads at each point that two of them share, and returns the edge count. A
 * vertex id packs the point's coordinates at OpenStreetMap's precision of 1e-7 degrees.
 */
export async function replaceEdgesWithStagedRoads(transaction: Database): Promise<number> {
  // This lock and DELETE, unlike TRUNCATE, let routing read the old network until the commit.
  await sql`LOCK TABLE road_edges IN EXCLUSIVE MODE`.execute(transaction);
  await sql`DELETE FROM road_edges`.execute(transaction);
  const { numAffectedRows } = await sql`
    WITH points AS (
      SELECT road.id AS road_id, point.path[1] AS point_index,
        point.path[1] IN (1, ST_NPoints(road.line)) AS is_road_end,
        (round((ST_X(point.geom) + 180) * 1e7)::bigint << 31)
          + round((ST_Y(point.geom) + 90) * 1e7)::bigint AS vertex
      FROM staged_roads AS road, ST_DumpPoints(road.line) AS point
    ), counted_points AS (
      SELECT *, count(*) OVER (PARTITION BY vertex) AS use_count FROM points
    ), sections AS (
      SELECT road_id, vertex AS source, lead(vertex) OVER along_road AS target,
        point_index AS start_index, lead(point_index) OVER along_road AS end_index
      FROM counted_points
      WHERE is_road_end OR use_count > 1
      WINDOW along_road AS (PARTITION BY road_id ORDER BY point_index)
    )
    INSERT INTO road_edges (source, target, length_m, time_s, is_one_way, line)
    SELECT source, target, length_m, length_m / (road.speed_mph * ${METERS_PER_SECOND_PER_MPH}),
      road.is_one_way, edge.line
    FROM sections
    JOIN staged_roads AS road ON road.id = sections.road_id
    CROSS JOIN LATERAL (
      SELECT ST_MakeLine(ST_PointN(road.line, point_index) ORDER BY point_index) AS line
      FROM generate_series(start_index, end_index) AS point_index
    ) AS edge
    CROSS JOIN ST_Length(edge.line::geography, false) AS length_m
    WHERE target IS NOT NULL
  `.execute(transaction);
  return Number(numAffectedRows);
}

export async function vacuumEdges(db: Database): Promise<void> {
  await sql`VACUUM ANALYZE road_edges`.execute(db);
}
