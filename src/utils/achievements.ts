import type { Achievement } from '@/models/account';

const HIGHLIGHT_COUNT = 4;
const UNLOCKED_HIGHLIGHT_COUNT = 2;

export function formatProgress({ unlockedAt, progress, threshold }: Achievement): string {
  return unlockedAt === null ? `${progress} of ${threshold}` : 'Unlocked';
}

function compareByNewestUnlock(first: Achievement, second: Achievement): number {
  return (second.unlockedAt ?? '').localeCompare(first.unlockedAt ?? '');
}

function compareByCompletion(first: Achievement, second: Achievement): number {
  const difference = second.progress / second.threshold - first.progress / first.threshold;
  return difference || first.threshold - second.threshold;
}

/** The newest unlocks, then the next goal of each metric, nearest to completion first. */
export function selectHighlights(achievements: Achievement[]): Achievement[] {
  const unlocked = achievements.filter(({ unlockedAt }) => unlockedAt).sort(compareByNewestUnlock);
  const locked = achievements.filter(({ unlockedAt }) => !unlockedAt).sort(compareByCompletion);
  const goals = locked.filter(
    (achievement) => achievement === locked.find(({ metric }) => metric === achievement.metric),
  );
  const unlockedCount = Math.max(UNLOCKED_HIGHLIGHT_COUNT, HIGHLIGHT_COUNT - goals.length);
  return [...unlocked.slice(0, unlockedCount), ...goals].slice(0, HIGHLIGHT_COUNT);
}
