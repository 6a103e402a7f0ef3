import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useOpenCase } from '@/hooks/cases/useCaseActions';
import type { CaseSummary } from '@/models/case';
import { joinDetails } from '@/utils/format';

import { CaseThumbnail } from '../cases/CaseThumbnail';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface CandidateRowProps {
  caseSummary: CaseSummary;
  /** Shown before the locality. */
  detail: string | undefined;
  isStop?: boolean;
  isToggleDisabled?: boolean;
  onToggle: () => void;
}

/** A case, with the button that adds it to a trip or removes it again. */
export function CandidateRow({
  caseSummary,
  detail,
  isStop = false,
  isToggleDisabled,
  onToggle,
}: CandidateRowProps): ReactElement {
  const openCase = useOpenCase();
  return (
    <View style={styles.row}>
      <Touchable onPress={() => openCase(caseSummary)} style={styles.target}>
        <CaseThumbnail caseSummary={caseSummary} size={48} />
        <View style={styles.details}>
          <Text testID="case-title" variant="label" numberOfLines={2}>
            {caseSummary.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {joinDetails(detail, caseSummary.locality)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={isStop ? 'checkmark-circle' : 'add-circle'}
        iconSize={30}
        color={isStop ? 'success' : 'link'}
        label={`${isStop ? 'Remove' : 'Add'} ${caseSummary.title}`}
        isDisabled={isToggleDisabled}
        onPress={onToggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  details: { flex: 1, gap: 2 },
});
