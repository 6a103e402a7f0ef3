import type { Achievement } from '@/models/account';
import type { Category } from '@/models/case';
import type { IconName } from '@/models/icon';

const METRIC_COLORS: Record<Achievement['metric'], Category> = {
  found: 'cryptid',
  trips: 'haunting',
  submitted_approved: 'strange_story',
  comments: 'ghost_lore',
};

const ICONS_BY_CODE: Record<string, IconName> = {
  first_found: 'flag',
  on_the_trail: 'footsteps',
  on_a_streak: 'flame',
  legend_tripper: 'flashlight',
  living_legend: 'trophy',
  first_trip: 'car',
  back_roads: 'trail-sign',
  long_hauler: 'speedometer',
  on_the_map: 'location',
  storyteller: 'create',
  lore_keeper: 'library',
  first_word: 'chatbubble',
  field_notes: 'chatbubbles',
  town_crier: 'megaphone',
};

/** An achievement that a newer server adds gets a default icon. */
export function getAchievementArt({ code, metric }: Achievement): {
  icon: IconName;
  color: Category;
} {
  return { icon: ICONS_BY_CODE[code] ?? 'ribbon', color: METRIC_COLORS[metric] };
}
