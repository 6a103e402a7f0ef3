import type { Category } from '@/models/case';

export const MAP_IMAGES: Record<Category | 'access' | 'found', number> = {
  haunting: require('../../../assets/map/haunting.png'),
  ghost_lore: require('../../../assets/map/ghost_lore.png'),
  cryptid: require('../../../assets/map/cryptid.png'),
  uap: require('../../../assets/map/uap.png'),
  strange_story: require('../../../assets/map/strange_story.png'),
  odd_history: require('../../../assets/map/odd_history.png'),
  access: require('../../../assets/map/access.png'),
  found: require('../../../assets/map/found.png'),
};

/** The size in points of every image except `found`. */
export const GLYPH_IMAGE_SIZE = 32;
