import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaseThumbnail } from '@/components/cases/CaseThumbnail';
import { Badge, type BadgeProps } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import type { CaseSummary } from '@/models/case';

import { WrapRow } from '../common/WrapRow';

const THUMBNAIL_SIZE = 44;

interface CaseStatusRowProps {
  caseSummary: CaseSummary;
  detail: string;
  /** Shown in the error color, below `detail`. */
  problem?: string;
  badge?: BadgeProps;
  onPress: () => void;
}

/** A compact case row for lists that are about its review rather than its place. */
export function CaseStatusRow({
  caseSummary,
  detail,
  problem,
  badge,
  onPress,
}: CaseStatusRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.summary}>
        <CaseThumbnail caseSummary={caseSummary} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <Text variant="label" numberOfLines={2}>
            {caseSummary.title}
          </Text>
          <WrapRow>
            <Text variant="small" color="textSecondary">
              {detail}
            </Text>
            {badge && <Badge {...badge} />}
          </WrapRow>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </View>
      {problem !== undefined && (
        <Text variant="small" color="error" numberOfLines={3} style={styles.problem}>
          {problem}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  problem: { marginLeft: THUMBNAIL_SIZE + spacing.md },
});
