import { minBy, range, without } from 'es-toolkit';
import { getElement } from './arrays.js';

/** The cost of the leg between two point indexes. It need not be symmetric. */
export type LegCost = (fromIndex: number, toIndex: number) => number;

/** Point indexes in driving order. */
export type Path = number[];

interface PathEnds {
  hasFixedStart: boolean;
  hasFixedEnd: boolean;
}

const MAX_OR_OPT_SEGMENT_LENGTH = 3;

export function getPathCost(path: Path, getLegCost: LegCost): number {
  let cost = 0;
  for (let index = 1; index < path.length; index++) {
    cost += getLegCost(getElement(path, index - 1), getElement(path, index));
  }
  return cost;
}

/** Returns the index of `path` at which `pointIndex` adds the least cost; the last one on a tie. */
export function findBestInsertIndex(
  path: Path,
  pointIndex: number,
  getLegCost: LegCost,
  { hasFixedStart, hasFixedEnd }: PathEnds,
): number {
  const firstIndex = hasFixedStart ? 1 : 0;
  const lastIndex = hasFixedEnd ? path.length - 1 : path.length;
  const insertIndexes = range(lastIndex, firstIndex - 1, -1);
  const bestIndex = minBy(insertIndexes, (index) =>
    getPathCost(path.toSpliced(index, 0, pointIndex), getLegCost),
  );
  return bestIndex ?? lastIndex;
}

/** Keeps the first point, and the last one when `hasFixedEnd` is true. */
export function orderByNearestNeighbor(
  path: Path,
  getLegCost: LegCost,
  hasFixedEnd: boolean,
): Path {
  const movableIndexes = path.slice(1, hasFixedEnd ? -1 : undefined);
  const nextIndex = minBy(movableIndexes, (index) => getLegCost(getElement(path, 0), index));
  if (nextIndex === undefined) return path;
  const remainingPath = [nextIndex, ...without(path.slice(1), nextIndex)];
  return [getElement(path, 0), ...orderByNearestNeighbor(remainingPath, getLegCost, hasFixedEnd)];
}

/**
 * Keeps the first point, and the last one when `hasFixedEnd` is true. The local search starts from
 * both the given order and the nearest-neighbor order, so the result costs no more than either.
 */
export function optimizePath(path: Path, getLegCost: LegCost, hasFixedEnd: boolean): Path {
  const nearestNeighborPath = orderByNearestNeighbor(path, getLegCost, hasFixedEnd);
  const fromNearestNeighbor = improvePath(nearestNeighborPath, getLegCost, hasFixedEnd);
  const fromGivenOrder = improvePath(path, getLegCost, hasFixedEnd);
  return getPathCost(fromNearestNeighbor, getLegCost) < getPathCost(fromGivenOrder, getLegCost)
    ? fromNearestNeighbor
    : fromGivenOrder;
}

function improvePath(path: Path, getLegCost: LegCost, hasFixedEnd: boolean): Path {
  const neighbors = [...generateNeighborPaths(path, hasFixedEnd)];
  const bestNeighbor = minBy(neighbors, (neighbor) => getPathCost(neighbor, getLegCost));
  return bestNeighbor && getPathCost(bestNeighbor, getLegCost) < getPathCost(path, getLegCost)
    ? improvePath(bestNeighbor, getLegCost, hasFixedEnd)
    : path;
}

/** Yields each 2-opt move (a segment reversed) and Or-opt move (a short segment relocated). */
function* generateNeighborPaths(path: Path, hasFixedEnd: boolean): Generator<Path> {
  const movableEnd = hasFixedEnd ? path.length - 1 : path.length;
  for (let start = 1; start < movableEnd; start++) {
    for (let length = 1; start + length <= movableEnd; length++) {
      const segment = path.slice(start, start + length);
      yield path.toSpliced(start, length, ...segment.toReversed());
      if (length > MAX_OR_OPT_SEGMENT_LENGTH) continue;
      const remainingPath = path.toSpliced(start, length);
      for (let insertIndex = 1; insertIndex <= movableEnd - length; insertIndex++) {
        yield remainingPath.toSpliced(insertIndex, 0, ...segment);
        yield remainingPath.toSpliced(insertIndex, 0, ...segment.toReversed());
      }
    }
  }
}
