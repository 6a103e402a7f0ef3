import { selectHighlights } from '@/utils/achievements';

function createAchievement(metric, threshold, progress, unlockedAt = null) {
  return { code: `${metric}_${threshold}`, metric, threshold, progress, unlockedAt };
}

const getCodes = (achievements) => selectHighlights(achievements).map(({ code }) => code);

it('highlights one goal for each metric, nearest to completion first', () => {
  const achievements = [
    createAchievement('found', 10, 1),
    createAchievement('found', 5, 1),
    createAchievement('trips', 5, 4),
  ];

  expect(getCodes(achievements)).toEqual(['trips_5', 'found_5']);
});

it('highlights the two newest unlocks before the goals', () => {
  const achievements = [
    createAchievement('found', 1, 1, '2026-01-01'),
    createAchievement('found', 5, 5, '2026-02-01'),
    createAchievement('found', 10, 10, '2026-03-01'),
    createAchievement('found', 25, 10),
    createAchievement('trips', 1, 0),
  ];

  expect(getCodes(achievements)).toEqual(['found_10', 'found_5', 'found_25', 'trips_1']);
});
