import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useOpenCase } from '@/hooks/cases/useCaseActions';
import type { CaseSummary } from '@/models/case';
import { getCaseStatus } from '@/utils/case';
import { formatDistance } from '@/utils/format';

import { Badge } from '../common/Badge';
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
  /** A badge or a button at the trailing edge, outside the row's own touch target. */
  accessory?: ReactNode;
}

export const CaseRow = memo(function CaseRow({
  caseSummary,
  distanceM,
  onPress,
  accessory,
}: CaseRowProps): ReactElement {
  const openCase = useOpenCase();
  const handlePress = onPress ?? openCase;
  return (
    <View style={styles.row}>
      <Touchable onPress={() => handlePress(caseSummary)} style={styles.target}>
        <CaseThumbnail caseSummary={caseSummary} size={62} />
        <View style={styles.details}>
          <View style={styles.titleLine}>
            <Text testID="case-title" variant="label" numberOfLines={2} style={styles.title}>
              {caseSummary.title}
            </Text>
            {distanceM !== undefined && (
              <Text variant="smallLabel">{formatDistance(distanceM)}</Text>
            )}
          </View>
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {caseSummary.locality}
          </Text>
          <WrapRow>
            <CategoryLabel category={caseSummary.category} />
            {getCaseStatus(caseSummary) === 'unpublished' && (
              <Badge tone="error" label="No longer listed" />
            )}
            <LibraryBadges caseId={caseSummary.id} />
          </WrapRow>
        </View>
      </Touchable>
      {accessory}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  details: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
