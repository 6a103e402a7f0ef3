import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

import { SCREEN_HEADER_HEIGHT, ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

const COVER_HEIGHT_RATIO = 0.34;

interface CoverScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  /** Fills the top of the screen. The content overlaps its bottom edge by `radii.sheet`. */
  cover: ReactNode;
  /** The cover's share of the screen height. */
  coverHeightRatio?: number;
  footer?: ReactNode;
}

/** A screen that opens with a picture. The header shows `title` once that has scrolled away. */
export function CoverScreen({
  cover,
  coverHeightRatio = COVER_HEIGHT_RATIO,
  footer,
  children,
  title,
  ...headerProps
}: CoverScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const coverHeight = Math.round(useSafeAreaFrame().height * coverHeightRatio);
  const hiddenCoverOffset = coverHeight - useSafeAreaInsets().top - SCREEN_HEADER_HEIGHT;

  return (
    <View style={styles.screen}>
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <View style={[styles.header, !isCoverVisible && styles.opaqueHeader]}>
        <ScreenHeader title={isCoverVisible ? undefined : title} {...headerProps} />
      </View>
      <ScrollBody
        footer={footer}
        bounces={false}
        onScroll={(event) =>
          setIsCoverVisible(event.nativeEvent.contentOffset.y < hiddenCoverOffset)
        }
        contentContainerStyle={styles.scrollContent}
      >
        <View style={{ height: coverHeight }}>{cover}</View>
        <View style={styles.body}>{children}</View>
      </ScrollBody>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1 },
    header: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      pointerEvents: 'box-none',
    },
    opaqueHeader: {
      pointerEvents: 'auto',
      backgroundColor: colors.background,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    scrollContent: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
    body: {
      gap: spacing.lg,
      marginTop: -radii.sheet,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xl,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.background,
    },
  });
