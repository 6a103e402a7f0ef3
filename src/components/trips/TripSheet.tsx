import { useCallback, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_HEADER_HEIGHT } from '../common/ScreenHeader';
import { SheetFrame } from '../common/SheetFrame';
import { SPLIT_SNAP_INDEX, TripHeading } from './TripHeading';

interface TripSheetProps extends PropsWithChildren {
  tripId: string;
  /** In points: the sheet's height with only its top showing, and beside the map. */
  collapsedHeight: number;
  splitHeight: number;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

/** Only the heading drags the sheet, which leaves gestures in the content to the stop list. */
export function TripSheet({
  tripId,
  collapsedHeight,
  splitHeight,
  onCollapsedChange,
  children,
}: TripSheetProps): ReactElement {
  const topInset = useSafeAreaInsets().top + SCREEN_HEADER_HEIGHT;
  const position = useSharedValue(topInset);
  const snapPoints = useMemo(
    () => [collapsedHeight, splitHeight, '100%'],
    [collapsedHeight, splitHeight],
  );
  const renderHandle = useCallback(() => <TripHeading tripId={tripId} />, [tripId]);
  // The content is as tall as the open sheet. The padding ends the list at the screen's edge.
  const visibleAreaStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, position.get() - topInset),
  }));

  return (
    <SheetFrame
      index={SPLIT_SNAP_INDEX}
      snapPoints={snapPoints}
      topInset={topInset}
      animatedPosition={position}
      animateOnMount={false}
      enableDynamicSizing={false}
      enablePanDownToClose={false}
      enableContentPanningGesture={false}
      handleComponent={renderHandle}
      onChange={(index) => onCollapsedChange(index < SPLIT_SNAP_INDEX)}
    >
      <Animated.View style={[styles.content, visibleAreaStyle]}>{children}</Animated.View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
