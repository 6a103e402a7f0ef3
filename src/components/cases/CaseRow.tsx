import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useOpenCase } from '@/hooks/cases/useCaseActions';
import type { CaseSummary } from '@/models/case';
import { getCaseStatus } from '@/utils/case';
import { formatDistance } from '@/utils/format';

import { Badge } from '../common/Badge';
import { SplitRow } from '../common/SplitRow';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { LibraryBadges } from '../library/LibraryBadges';
import { CaseThumbnail } from './CaseThumbnail';
import { CategoryLabel } from './CategoryLabel';

interface CaseRowProps {
  caseSummary: CaseSummary;
  distanceM?: number;
  /** Defaults to opening Case Detail. */
  onPress?: (caseSummary: CaseSummary) => void;
}

export const CaseRow = memo(function CaseRow({
  caseSummary,
  distanceM,
  onPress,
}: CaseRowProps): ReactElement {
  const openCase = useOpenCase();
  const handlePress = onPress ?? openCase;
  return (
    <Touchable onPress={() => handlePress(caseSummary)} style={styles.row}>
      <CaseThumbnail caseSummary={caseSummary} size={66} />
      <View style={styles.details}>
        <Text testID="case-title" variant="label" numberOfLines={3}>
          {caseSummary.title}
        </Text>
        <SplitRow>
          <Text variant="small" color="textSecondary">
            {caseSummary.locality}
          </Text>
          {distanceM !== undefined && <Text variant="smallLabel">{formatDistance(distanceM)}</Text>}
        </SplitRow>
        <WrapRow>
          <CategoryLabel category={caseSummary.category} />
          {getCaseStatus(caseSummary) === 'unpublished' && (
            <Badge tone="error" label="No longer listed" />
          )}
          <LibraryBadges caseId={caseSummary.id} />
        </WrapRow>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  details: { flex: 1, gap: 2 },
});
