import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

import { EmptyState } from '../common/EmptyState';

/** Replaces the app after a render error. */
export function CrashRecovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.screen}>
      <EmptyState
        scene="lonely_road"
        title="Something went wrong"
        message="Your saved cases, Found marks and trips are safe."
        action={{ label: 'Back to the map', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  });
