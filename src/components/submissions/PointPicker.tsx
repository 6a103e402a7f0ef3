import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/common/Notice';
import { Overlay } from '@/components/common/Overlay';
import { RoundButton } from '@/components/common/RoundButton';
import { spacing, type Theme } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useStyles } from '@/hooks/common/useTheme';
import { useAccessOverlays } from '@/hooks/submissions/useAccessOverlays';
import { NEIGHBORHOOD_ZOOM, usePickerCamera } from '@/hooks/submissions/usePickerCamera';
import type { Category } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import type { MapStatus } from '@/models/map';

import { Crosshair } from './Crosshair';
import { PointPickerPanel } from './PointPickerPanel';
import { PointPickerTools } from './PointPickerTools';

interface PointPickerProps {
  category: Category;
  /** Given when the picker places the access point of this case point. */
  casePoint?: Coordinates | null;
  initialPoint: Coordinates | null;
  onConfirm: (point: Coordinates) => void;
  onClose: () => void;
}

/** Places one point by moving the map under a fixed crosshair. Its tools work without the map. */
export function PointPicker({
  category,
  casePoint = null,
  initialPoint,
  onConfirm,
  onClose,
}: PointPickerProps): ReactElement {
  const { MapView } = useRuntime();
  const styles = useStyles(createStyles);
  const safeArea = useSafeAreaInsets();
  const [status, setStatus] = useState<MapStatus>('ready');
  // Measured once: a later change would move the crosshair off the point that the map reports.
  const [panelHeight, setPanelHeight] = useState<number>();
  const overlays = useAccessOverlays(category, casePoint, null);
  const { mapProps, restingPoint, getCurrentPoint, moveCrosshair } = usePickerCamera(
    initialPoint,
    casePoint ? NEIGHBORHOOD_ZOOM : undefined,
  );
  const panelOffset = Math.max(safeArea.bottom, spacing.md);
  const insets = { top: safeArea.top, bottom: panelOffset + (panelHeight ?? 0) };

  function confirmPoint(): void {
    const point = getCurrentPoint();
    if (point) onConfirm(point);
  }

  return (
    <Overlay onClose={onClose}>
      <View style={styles.screen}>
        {panelHeight !== undefined && (
          <MapView
            accessibilityLabel="Map for placing the point"
            insets={insets}
            onStatusChange={setStatus}
            {...mapProps}
            {...overlays}
          />
        )}
        <View style={[styles.crosshairArea, insets]}>
          <Crosshair category={casePoint ? undefined : category} />
        </View>
        <View style={[styles.header, { top: safeArea.top + spacing.sm }]}>
          <RoundButton icon="close" label="Close map" onPress={onClose} />
          {status !== 'ready' && (
            <View style={styles.notice}>
              <Notice
                tone="warning"
                icon="map-outline"
                message="The map didn’t load. Use your location, search or type coordinates."
              />
            </View>
          )}
        </View>
        <View style={[styles.controls, { bottom: panelOffset }]}>
          <PointPickerTools onMove={moveCrosshair} />
          <PointPickerPanel
            point={restingPoint}
            casePoint={casePoint}
            onConfirm={confirmPoint}
            onLayout={({ nativeEvent }) => setPanelHeight(panelHeight ?? nativeEvent.layout.height)}
          />
        </View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.mapLand },
    crosshairArea: {
      position: 'absolute',
      width: '100%',
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    header: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    notice: { flex: 1 },
    controls: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      gap: spacing.md,
      pointerEvents: 'box-none',
    },
  });
