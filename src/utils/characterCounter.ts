import { formatCount } from './format';
import { countCharacters } from './text';

const COUNTER_THRESHOLD_RATIO = 0.1;

/** Undefined until `text` is within a tenth of `maxLength`. */
export function formatRemainingCharacters(text: string, maxLength: number): string | undefined {
  const remainingCount = maxLength - countCharacters(text.trim());
  if (remainingCount > maxLength * COUNTER_THRESHOLD_RATIO) return undefined;
  const countText = formatCount(Math.abs(remainingCount), 'character');
  return remainingCount < 0 ? `${countText} too many` : `${countText} left`;
}
