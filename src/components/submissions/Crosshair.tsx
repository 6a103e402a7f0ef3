import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { CATEGORY_DETAILS } from '@/constants/categories';
import { categoryFills, radii, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/common/useTheme';
import type { Category } from '@/models/case';

const RING_SIZE = 22;
const HEAD_SIZE = 46;

/** A pin whose tip marks the center of its parent. Without `category` it is the access point. */
export function Crosshair({ category }: { category?: Category }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const backgroundColor = category ? categoryFills[category] : colors.primary;

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.ring} />
      <View style={styles.dot} />
      <View style={styles.pin}>
        <View style={[styles.head, { backgroundColor }]}>
          <Icon name={category ? CATEGORY_DETAILS[category].icon : 'car'} color="onFill" />
        </View>
        <View style={styles.stem} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { width: HEAD_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
    ring: {
      position: 'absolute',
      width: RING_SIZE,
      height: RING_SIZE,
      borderRadius: radii.pill,
      borderWidth: 1.5,
      borderColor: colors.textSecondary,
    },
    dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.text },
    pin: { position: 'absolute', bottom: RING_SIZE / 2, alignItems: 'center' },
    head: {
      width: HEAD_SIZE,
      height: HEAD_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.onFill,
      boxShadow: `0 3px 8px ${colors.shadow}`,
    },
    stem: { width: 2, height: 24, backgroundColor: colors.text },
  });
