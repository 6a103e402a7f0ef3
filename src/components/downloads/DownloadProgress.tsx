import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { spacing, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/hooks/common/useTheme';
import { formatPercent } from '@/utils/format';

import { Text } from '../common/Text';

export function DownloadProgress({ progress }: { progress: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.barFrame}>
        <ProgressBar
          aria-label="Download progress"
          progress={progress}
          color={colors.link}
          style={styles.bar}
        />
      </View>
      <Text variant="smallLabel" color="textSecondary" align="right" style={styles.percent}>
        {formatPercent(progress)}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    barFrame: { flex: 1, height: 6 },
    bar: { height: 6, borderRadius: 3, backgroundColor: colors.track },
    percent: { minWidth: 36, fontVariant: ['tabular-nums'] },
  });
