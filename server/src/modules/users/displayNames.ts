import { randomInt } from 'node:crypto';

const ADJECTIVES = [
  'Backroad',
  'Curious',
  'Foggy',
  'Lantern',
  'Midnight',
  'Misty',
  'Moonlit',
  'Roadside',
  'Starlit',
  'Twilight',
];
const NOUNS = [
  'Drifter',
  'Explorer',
  'Nomad',
  'Rambler',
  'Rover',
  'Scout',
  'Seeker',
  'Sleuth',
  'Traveler',
  'Wanderer',
];

/** Returns a random name such as "Moonlit Rambler 42". */
export function generateDisplayName(): string {
  const adjective = ADJECTIVES[randomInt(ADJECTIVES.length)];
  const noun = NOUNS[randomInt(NOUNS.length)];
  return `${adjective} ${noun} ${randomInt(10, 100)}`;
}
