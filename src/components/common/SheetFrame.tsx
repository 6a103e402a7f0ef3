import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

// The library's own background and handle are announced as sliders, but offer no slider action.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

/** The themed bottom sheet. It fills its parent and closes on a downward drag. */
export function SheetFrame(props: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      // The default groups the whole sheet into one accessibility element on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.sm}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      {...props}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      pointerEvents: 'none',
      borderRadius: radii.sheet,
      backgroundColor: colors.background,
      boxShadow: `0 -2px 16px ${colors.shadow}`,
    },
    handle: { alignItems: 'center', padding: 10 },
    indicator: {
      width: 36,
      height: 5,
      borderRadius: radii.pill,
      backgroundColor: colors.textSecondary,
      opacity: 0.4,
    },
  });
