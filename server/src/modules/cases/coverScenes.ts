import type { Category, CoverScene } from '../../db/tables.js';

export const COVER_SCENES_BY_CATEGORY: Record<Category, [CoverScene, ...CoverScene[]]> = {
  haunting: ['mansion', 'hotel', 'prison', 'theater', 'ship'],
  ghost_lore: ['cemetery', 'bridge', 'lighthouse', 'battlefield', 'lonely_road'],
  cryptid: ['forest_walker', 'lake_monster', 'winged_figure', 'beast', 'swamp_creature'],
  uap: ['desert_beam', 'night_lights', 'farm_landing', 'radio_dish'],
  strange_story: ['dinosaur', 'standing_stones', 'curiosity_cabinet', 'folk_art', 'cave'],
  odd_history: ['ghost_town', 'monument', 'fort', 'mine', 'main_street'],
};

/** The scene of a case that names none: always the same one for the same `caseId`. */
export function getDefaultCoverScene(caseId: string, category: Category): CoverScene {
  const scenes = COVER_SCENES_BY_CATEGORY[category];
  const index = Number.parseInt(caseId.slice(-8), 16) % scenes.length;
  return scenes[index] ?? scenes[0];
}
