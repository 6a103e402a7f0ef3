import { z } from 'zod';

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
