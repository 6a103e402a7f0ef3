import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Badge, type BadgeProps } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Glass } from '@/components/common/Glass';
import { Text } from '@/components/common/Text';
import { WrapRow } from '@/components/common/WrapRow';
import { radii, spacing } from '@/constants/theme';
import { isAccessPointTooFar } from '@/models/caseForm';
import type { Coordinates } from '@/models/geo';
import { formatAccessDistance, formatCoordinates } from '@/utils/coordinates';

const PIN_TEXT = {
  title: 'Where did it happen?',
  hint: 'Move the map to place the pin.',
  confirmLabel: 'Set pin',
};
const ACCESS_TEXT = {
  title: 'Where do visitors stop?',
  hint: 'Pick a safe, public spot inside the circle. Directions lead here.',
  confirmLabel: 'Set access point',
};

interface PointPickerPanelProps extends Pick<ViewProps, 'onLayout'> {
  point: Coordinates | null;
  casePoint: Coordinates | null;
  onConfirm: () => void;
}

function getPointBadge(point: Coordinates | null, casePoint: Coordinates | null): BadgeProps {
  if (!point) return { tone: 'warning', icon: 'search', label: 'Tap the map to zoom in' };
  if (!casePoint) return { icon: 'locate', label: formatCoordinates(point) };
  return isAccessPointTooFar(casePoint, point)
    ? { tone: 'error', icon: 'alert-circle', label: 'Too far: stay within 1.2 mi (2 km)' }
    : { tone: 'success', icon: 'checkmark-circle', label: formatAccessDistance(casePoint, point) };
}

export function PointPickerPanel({
  point,
  casePoint,
  onConfirm,
  onLayout,
}: PointPickerPanelProps): ReactElement {
  const { title, hint, confirmLabel } = casePoint ? ACCESS_TEXT : PIN_TEXT;
  return (
    <Glass testID="point-picker-panel" onLayout={onLayout} style={styles.panel}>
      <View>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {hint}
        </Text>
      </View>
      <WrapRow aria-live="polite">
        <Badge {...getPointBadge(point, casePoint)} />
      </WrapRow>
      <Button
        label={confirmLabel}
        isDisabled={!point || isAccessPointTooFar(casePoint, point)}
        onPress={onConfirm}
      />
    </Glass>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.panel },
});
