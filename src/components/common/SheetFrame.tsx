import BottomSheet, { type BottomSheetProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

/** The themed bottom sheet. It fills its parent and closes on a downward drag. */
export function SheetFrame(props: BottomSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      // The default groups the whole sheet into one accessibility element on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top + spacing.sm}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      {...props}
    />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    background: {
      borderRadius: radii.sheet,
      backgroundColor: colors.background,
      boxShadow: `0 -2px 16px ${colors.shadow}`,
    },
    handle: { width: 36, height: 5, backgroundColor: colors.textSecondary, opacity: 0.4 },
  });
