import { type ViewStyle, useWindowDimensions } from 'react-native';

/**
 * Sizes the equal items of a wrapping row. `minWidth` is in points at the default text size and
 * grows with the text, so that larger text puts fewer items on a line.
 */
export function useTileStyle(minWidth: number): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
