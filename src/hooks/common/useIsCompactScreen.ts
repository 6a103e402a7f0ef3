import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH_LIMIT = 360;

/** True on the smallest phones, where artwork shrinks to leave room for text and buttons. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH_LIMIT;
}
