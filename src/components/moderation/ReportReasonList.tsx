import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { REPORT_REASON_DETAILS, REPORT_REASONS } from '@/constants/communityLabels';
import { spacing } from '@/constants/theme';
import type { CaseReportReason } from '@/models/community';

interface ReportReasonListProps {
  value: CaseReportReason | undefined;
  onChange: (reason: CaseReportReason) => void;
}

export function ReportReasonList({ value, onChange }: ReportReasonListProps): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label="Reason">
      {REPORT_REASONS.map((reason) => {
        const { icon, label } = REPORT_REASON_DETAILS[reason];
        const isSelected = reason === value;
        const color = isSelected ? 'link' : 'textSecondary';
        return (
          <Touchable
            key={reason}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(reason)}
            style={styles.row}
          >
            <Icon name={icon} color={color} />
            <Text variant="label" style={styles.label}>
              {label}
            </Text>
            <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg - 2 },
  label: { flex: 1 },
});
