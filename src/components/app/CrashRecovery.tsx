import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { type Theme, spacing } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

import { EmptyState } from '../common/EmptyState';

/** Replaces the app after a render error. */
export function CrashRecovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          scene="lonely_road"
          title="Something went wrong"
          message="Your saved cases, Found marks and trips are safe."
          action={{ label: 'Back to the map', onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  });
