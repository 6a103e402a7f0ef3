import { z } from 'zod';

import { formatCount } from './format';

const COUNTER_THRESHOLD_RATIO = 0.1;

/** Counts code points, as the API and the database do: an emoji is one character, not two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed form text of `min` to `max` characters. */
export function createTextSchema({ min, max }: { min: number; max: number }): z.ZodString {
  const tooShortMessage = min === 1 ? 'This can’t be empty.' : `Use at least ${min} characters.`;
  const tooLongMessage = `Use at most ${max.toLocaleString('en-US')} characters.`;
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= min, tooShortMessage)
    .refine((text) => countCharacters(text) <= max, tooLongMessage);
}

/** Undefined until `text` is within a tenth of `maxLength`. */
export function formatRemainingCharacters(text: string, maxLength: number): string | undefined {
  const remainingCount = maxLength - countCharacters(text.trim());
  if (remainingCount > maxLength * COUNTER_THRESHOLD_RATIO) return undefined;
  const countText = formatCount(Math.abs(remainingCount), 'character');
  return remainingCount < 0 ? `${countText} too many` : `${countText} left`;
}
