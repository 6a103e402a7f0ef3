import type { CoverScene, Place } from '@/models/case';

interface SuggestedPlace {
  place: Place;
  scene: CoverScene;
  tagline: string;
}

export const SUGGESTED_PLACES: SuggestedPlace[] = [
  {
    place: { kind: 'town', name: 'Roswell', state: 'NM', lat: 33.39437, lng: -104.52491 },
    scene: 'desert_beam',
    tagline: 'Flying saucers',
  },
  {
    place: { kind: 'town', name: 'Salem', state: 'MA', lat: 42.51954, lng: -70.89672 },
    scene: 'mansion',
    tagline: 'The witch trials',
  },
  {
    place: { kind: 'town', name: 'Point Pleasant', state: 'WV', lat: 38.84453, lng: -82.13709 },
    scene: 'winged_figure',
    tagline: 'Mothman',
  },
  {
    place: { kind: 'town', name: 'New Orleans', state: 'LA', lat: 29.95465, lng: -90.07507 },
    scene: 'cemetery',
    tagline: 'Cities of the dead',
  },
  {
    place: { kind: 'town', name: 'Tombstone', state: 'AZ', lat: 31.71287, lng: -110.06758 },
    scene: 'ghost_town',
    tagline: 'Old West ghosts',
  },
  {
    place: { kind: 'town', name: 'Gettysburg', state: 'PA', lat: 39.83093, lng: -77.2311 },
    scene: 'battlefield',
    tagline: 'Battlefield lore',
  },
];
