import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaseLoadState } from '@/components/cases/CaseLoadState';
import { Screen } from '@/components/common/Screen';
import type { ScreenHeaderProps } from '@/components/common/ScreenHeader';
import { ScrollBody } from '@/components/common/ScrollBody';
import { spacing } from '@/constants/theme';

import { SkeletonBlock } from '../common/Skeleton';

interface CaseLoadScreenProps extends ScreenHeaderProps {
  query: UseQueryResult<unknown>;
}

/** Stands in for a whole screen until `query` has its record. */
export function CaseLoadScreen({ query, ...headerProps }: CaseLoadScreenProps): ReactElement {
  return (
    <Screen {...headerProps}>
      <ScrollBody>
        <CaseLoadState error={query.error} onRetry={query.refetch}>
          <View style={styles.heading}>
            <SkeletonBlock height={180} />
            <SkeletonBlock width="65%" height={28} />
            <SkeletonBlock width="45%" />
            <SkeletonBlock height={62} />
          </View>
        </CaseLoadState>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.lg, marginBottom: spacing.sm },
});
