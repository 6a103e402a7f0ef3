import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TAB_BAR_HEIGHT } from '@/constants/layout';
import { type Theme, spacing } from '@/constants/theme';
import { useTabBarOffset } from '@/hooks/common/useBottomInset';
import { useStyles } from '@/hooks/common/useTheme';

import { Fade } from './Fade';

/** Fades a scrolling list out behind the tab bar, so that no text shows below the bar. */
export function TabBarMask(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mask, { height: useTabBarOffset() + TAB_BAR_HEIGHT / 2 }]}>
      <Fade color="background" edge="bottom" style={styles.fade} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    mask: { position: 'absolute', bottom: 0, width: '100%', backgroundColor: colors.background },
    fade: { bottom: '100%', height: TAB_BAR_HEIGHT / 2 + spacing.lg },
  });
