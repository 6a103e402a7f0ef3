import type { Category } from '@/models/case';
import type { IconName } from '@/models/icon';

export const CATEGORY_DETAILS: Record<Category, { label: string; icon: IconName }> = {
  haunting: { label: 'Haunting', icon: { material: 'home-variant' } },
  ghost_lore: { label: 'Ghost lore', icon: { material: 'ghost' } },
  cryptid: { label: 'Cryptid', icon: { material: 'foot-print' } },
  uap: { label: 'UAP', icon: { material: 'ufo' } },
  strange_story: { label: 'Strange story', icon: { material: 'eye' } },
  odd_history: { label: 'Odd history', icon: { material: 'pillar' } },
};

export const CATEGORIES = Object.keys(CATEGORY_DETAILS) as Category[];
