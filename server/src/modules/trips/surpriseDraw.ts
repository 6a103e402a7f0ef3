import { minBy, sample, sortBy } from 'es-toolkit';
import {
  findBestInsertIndex,
  getPathCost,
  type LegCost,
  optimizePath,
  type Path,
} from '../routing/stopOrder.js';

const TARGET_STOPS = 4;
const MAX_STOPS = 8;
const MAX_CHOICE_COUNT = 32;
const ORIGIN_INDEX = 0;

interface SurpriseCandidate {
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
  const path = optimizePath(drawPath(draw), draw.getLegCost, false);
  const [firstIndex, ...laterIndexes] = path.slice(1);
  if (firstIndex === undefined || laterIndexes.length > 0) return path.slice(1);

  const finalStop = minBy(getUnusedCandidates(path, draw), ({ pointIndex }) =>
    draw.getLegCost(firstIndex, pointIndex),
  );
  return finalStop ? [firstIndex, finalStop.pointIndex] : [firstIndex];
}

/**
 * One distant stop can use the whole budget. While a draw has fewer than TARGET_STOPS stops, the
 * next one chooses among fewer of the cheapest candidates. The last always takes the cheapest.
 */
function drawPath(draw: SurpriseDraw): Path {
  let longestPath = [ORIGIN_INDEX];
  for (let choiceCount = MAX_CHOICE_COUNT; choiceCount > 0; choiceCount--) {
    const path = extendPath([ORIGIN_INDEX], draw, choiceCount);
    if (countStops(path) >= TARGET_STOPS) return path;
    if (path.length > longestPath.length) longestPath = path;
  }
  return longestPath;
}

/** Adds stops while any fits, each at random among the `choiceCount` cheapest. */
function extendPath(path: Path, draw: SurpriseDraw, choiceCount: number): Path {
  const withinBudget = getInsertions(path, draw).filter(({ cost }) => cost <= draw.budget);
  if (withinBudget.length === 0 || countStops(path) === MAX_STOPS) return path;

  const notFound = withinBudget.filter(({ isFound }) => !isFound);
  const choices = sortBy(notFound.length > 0 ? notFound : withinBudget, ['cost']);
  return extendPath(sample(choices.slice(0, choiceCount)).path, draw, choiceCount);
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

function countStops(path: Path): number {
  return path.length - 1;
}

function getUnusedCandidates(path: Path, draw: SurpriseDraw): SurpriseCandidate[] {
  return draw.candidates.filter(({ pointIndex }) => !path.includes(pointIndex));
}
