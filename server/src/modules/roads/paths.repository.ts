import { sql, type RawBuilder } from 'kysely';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import type { LngLat } from '../routing/routing.schemas.js';

const MAX_SNAP_DISTANCE_M = 40_000;
const SNAP_EDGE_COUNT = 8;
/** Wide enough to reach both carriageways of a divided highway. */
const SNAP_TOLERANCE_M = 150;
/** 20 mph, for the minor roads between a point and the network. */
const OFF_NETWORK_SPEED_MPS = 8.94;
const SEARCH_MARGIN_DEGREES = 1.5;
/** About 20 m. */
const MIN_SIMPLIFY_TOLERANCE_DEGREES = 0.0002;
const SIMPLIFY_TOLERANCE_PER_LENGTH = 0.0002;

interface IndexPair {
  originIndex: number;
  destinationIndex: number;
}

export interface RoadPathQuery {
  origins: Coordinates[];
  destinations: Coordinates[];
  pairs: IndexPair[];
}

export interface RoadPathCost extends IndexPair {
  distanceM: number;
  timeS: number;
  /** The part of `distanceM` that lies between the end points and the network. */
  offNetworkM: number;
}

interface RoadPath extends RoadPathCost {
  /** From where the path joins the network to where it leaves it. */
  line: LngLat[];
}

/** Returns the fastest path's cost for each pair that the network connects. */
export async function findRoadPathCosts(
  db: Database,
  query: RoadPathQuery,
): Promise<RoadPathCost[]> {
  const { rows } = await sql<RoadPathCost>`
    ${withPathSteps(query)}
    SELECT ${PATH_COST_COLUMNS} FROM steps GROUP BY origin_index, destination_index
  `.execute(db);
  return rows;
}

/** Returns the fastest path, with its simplified line, for each pair that the network connects. */
export async function findRoadPaths(db: Database, query: RoadPathQuery): Promise<RoadPath[]> {
  const { rows } = await sql<RoadPath>`
    ${withPathSteps(query)}, paths AS (
      SELECT ${PATH_COST_COLUMNS}, ST_MakeLine(
        CASE WHEN from_fraction <= to_fraction
          THEN ST_LineSubstring(line, from_fraction, to_fraction)
          ELSE ST_Reverse(ST_LineSubstring(line, to_fraction, from_fraction))
        END ORDER BY path_seq
      ) AS line
      FROM steps GROUP BY origin_index, destination_index
    )
    SELECT origin_index, destination_index, distance_m, time_s, off_network_m,
      ST_AsGeoJSON(ST_Simplify(line, tolerance, true), 5)::json -> 'coordinates' AS line
    FROM paths, greatest(
      ${MIN_SIMPLIFY_TOLERANCE_DEGREES}, ST_Length(line) * ${SIMPLIFY_TOLERANCE_PER_LENGTH}
    ) AS tolerance
  `.execute(db);
  return rows;
}

const PATH_COST_COLUMNS = sql`
  origin_index,
  destination_index,
  round(sum(abs(to_fraction - from_fraction) * length_m + off_network_m)) AS distance_m,
  round(sum(cost)) AS time_s,
  sum(off_network_m) AS off_network_m
`;

/** Defines `steps`: one row for each whole or partial edge of each path. */
function withPathSteps({ origins, destinations, pairs }: RoadPathQuery): RawBuilder<unknown> {
  const endpoints = [
    ...origins.map(({ lat, lng }, index) => ({
      lat,
      lng,
      vertex: getOriginVertex(index),
      is_origin: true,
    })),
    ...destinations.map(({ lat, lng }, index) => ({
      lat,
      lng,
      vertex: getDestinationVertex(index),
      is_origin: false,
    })),
  ];
  const vertexPairs = JSON.stringify(
    pairs.map(({ originIndex, destinationIndex }) => ({
      origin_index: originIndex,
      destination_index: destinationIndex,
      source: getOriginVertex(originIndex),
      target: getDestinationVertex(destinationIndex),
    })),
  );
  return sql`
    WITH endpoints AS (
      SELECT vertex, is_origin, ST_Point(lng, lat, 4326) AS point
      FROM json_to_recordset(${JSON.stringify(endpoints)})
        AS (vertex bigint, is_origin boolean, lat float8, lng float8)
    ), pairs AS (
      SELECT * FROM json_to_recordset(${vertexPairs})
        AS (origin_index integer, destination_index integer, source bigint, target bigint)
    ), snaps AS (${SNAPS}), connectors AS (${CONNECTORS}), steps AS (${STEPS})
  `;
}

// Road vertices are never negative. Origins and destinations get separate vertices, so no path can
// take a shortcut through another end point.
function getOriginVertex(originIndex: number): number {
  return -2 * originIndex - 1;
}

function getDestinationVertex(destinationIndex: number): number {
  return -2 * destinationIndex - 2;
}

/** Where each end point meets its nearest edge, and the edges that are almost as near. */
const SNAPS = sql`
  SELECT * FROM (
    SELECT vertex, is_origin, edge.id AS edge_id, edge.source, edge.target, off_network_m,
      ST_LineLocatePoint(edge.line, point) AS fraction,
      min(off_network_m) OVER (PARTITION BY vertex) AS nearest_m
    FROM endpoints
    CROSS JOIN LATERAL (
      SELECT * FROM road_edges ORDER BY line <-> point LIMIT ${SNAP_EDGE_COUNT}
    ) AS edge
    CROSS JOIN ST_Distance(edge.line::geography, point::geography, false) AS off_network_m
  ) AS nearest_edges
  WHERE off_network_m <= least(2 * nearest_m + ${SNAP_TOLERANCE_M}, ${MAX_SNAP_DISTANCE_M})
`;

/**
 * Temporary edges along part of a road edge: from an origin to either end, from either end to a
 * destination, and from an origin to a destination on the same edge. pgRouting reserves the id -1.
 */
const CONNECTORS = sql`
  SELECT -1 - row_number() OVER () AS id, part.*,
    abs(to_fraction - from_fraction) * edge.time_s
      + off_network_m / ${OFF_NETWORK_SPEED_MPS} AS cost
  FROM (
    SELECT vertex, end_vertex, edge_id, fraction, end_fraction, off_network_m
    FROM snaps, LATERAL (VALUES (source, 0), (target, 1)) AS ends (end_vertex, end_fraction)
    WHERE is_origin
    UNION ALL
    SELECT end_vertex, vertex, edge_id, end_fraction, fraction, off_network_m
    FROM snaps, LATERAL (VALUES (source, 0), (target, 1)) AS ends (end_vertex, end_fraction)
    WHERE NOT is_origin
    UNION ALL
    SELECT origin.vertex, destination.vertex, edge_id, origin.fraction, destination.fraction,
      origin.off_network_m + destination.off_network_m
    FROM snaps AS origin JOIN snaps AS destination USING (edge_id)
    WHERE origin.is_origin AND NOT destination.is_origin
  ) AS part (source, target, edge_id, from_fraction, to_fraction, off_network_m)
  JOIN road_edges AS edge ON edge.id = part.edge_id
  WHERE from_fraction <= to_fraction OR NOT edge.is_one_way
`;

// pgr_dijkstra runs its arguments as separate queries, which cannot see this statement's CTEs.
const STEPS = sql`
  SELECT origin_index, destination_index, step.path_seq, step.cost, edge.line, edge.length_m,
    coalesce(connector.from_fraction, (step.node <> edge.source)::integer) AS from_fraction,
    coalesce(connector.to_fraction, (step.node = edge.source)::integer) AS to_fraction,
    coalesce(connector.off_network_m, 0) AS off_network_m
  FROM pgr_dijkstra(
    format(
      'SELECT id, source, target, time_s AS cost,
        CASE WHEN is_one_way THEN -1 ELSE time_s END AS reverse_cost
      FROM road_edges WHERE line && %L::geometry
      UNION ALL
      SELECT *, -1
      FROM json_to_recordset(%L) AS (id bigint, source bigint, target bigint, cost float8)',
      (SELECT ST_Expand(ST_Collect(point), ${SEARCH_MARGIN_DEGREES}) FROM endpoints),
      (SELECT json_agg(connectors) FROM connectors)
    ),
    format(
      'SELECT * FROM json_to_recordset(%L) AS (source bigint, target bigint)',
      (SELECT json_agg(pairs) FROM pairs)
    )
  ) AS step
  JOIN pairs ON pairs.source = step.start_vid AND pairs.target = step.end_vid
  LEFT JOIN connectors AS connector ON connector.id = step.edge
  JOIN road_edges AS edge ON edge.id = coalesce(connector.edge_id, step.edge)
`;
