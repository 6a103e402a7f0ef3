import { minBy, sample } from 'es-toolkit';
import {
  findBestInsertIndex,
  getPathCost,
  type LegCost,
  optimizePath,
  type Path,
} from '../routing/stopOrder.js';

const TARGET_STOPS = 4;
const MAX_STOPS = 8;
const ORIGIN_INDEX = 0;

export interface SurpriseCandidate {
  /** The candidate's index for `getLegCost`, where index 0 is the origin. */
  pointIndex: number;
  isFound: boolean;
}

export interface SurpriseDraw {
  candidates: SurpriseCandidate[];
  /** In the unit of `budget`, including any dwell time at the leg's end. */
  getLegCost: LegCost;
  budget: number;
}

interface Insertion {
  path: Path;
  cost: number;
  isFound: boolean;
}

/**
 * Returns point indexes in driving order, without the origin. The stops fit the budget, except that
 * a lone stop is followed by the candidate nearest to it.
 */
export function drawSurpriseStops(draw: SurpriseDraw): number[] {
  const path = optimizePath(extendPath([ORIGIN_INDEX], draw), draw.getLegCost, false);
  const [firstIndex, ...laterIndexes] = path.slice(1);
  if (firstIndex === undefined || laterIndexes.length > 0) return path.slice(1);

  const finalStop = minBy(getUnusedCandidates(path, draw), ({ pointIndex }) =>
    draw.getLegCost(firstIndex, pointIndex),
  );
  return finalStop ? [firstIndex, finalStop.pointIndex] : [firstIndex];
}

function extendPath(path: Path, draw: SurpriseDraw): Path {
  const stopCount = path.length - 1;
  const insertion = stopCount < MAX_STOPS ? drawInsertion(path, draw) : undefined;
  return insertion ? extendPath(insertion.path, draw) : path;
}

function drawInsertion(path: Path, draw: SurpriseDraw): Insertion | undefined {
  const withinBudget = getInsertions(path, draw).filter(({ cost }) => cost <= draw.budget);
  const notFound = withinBudget.filter(({ isFound }) => !isFound);
  const insertions = notFound.length > 0 ? notFound : withinBudget;

  const maxCost = getMaxCostAfterNextStop(path, draw);
  const withinShare = insertions.filter(({ cost }) => cost <= maxCost);
  return withinShare.length > 0 ? sample(withinShare) : minBy(insertions, ({ cost }) => cost);
}

/** Shares the budget among the first stops, so that one distant draw cannot use all of it. */
function getMaxCostAfterNextStop(path: Path, draw: SurpriseDraw): number {
  const cost = getPathCost(path, draw.getLegCost);
  const stopCount = path.length - 1;
  return cost + (draw.budget - cost) / Math.max(TARGET_STOPS - stopCount, 1);
}

function getInsertions(path: Path, draw: SurpriseDraw): Insertion[] {
  return getUnusedCandidates(path, draw).map(({ pointIndex, isFound }) => {
    const insertIndex = findBestInsertIndex(path, pointIndex, draw.getLegCost, {
      hasFixedStart: true,
      hasFixedEnd: false,
    });
    const extendedPath = path.toSpliced(insertIndex, 0, pointIndex);
    return { path: extendedPath, cost: getPathCost(extendedPath, draw.getLegCost), isFound };
  });
}

function getUnusedCandidates(path: Path, draw: SurpriseDraw): SurpriseCandidate[] {
  return draw.candidates.filter(({ pointIndex }) => !path.includes(pointIndex));
}
