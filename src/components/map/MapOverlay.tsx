import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/common/useBottomInset';

interface MapOverlayProps extends PropsWithChildren {
  /** `RoundButton`s, stacked at the trailing edge above the panel. */
  buttons: ReactNode;
  onPanelHeightChange: (height: number) => void;
}

/** Floats a panel and a column of buttons over the bottom of the map, within thumb reach. */
export function MapOverlay({
  buttons,
  onPanelHeightChange,
  children,
}: MapOverlayProps): ReactElement {
  return (
    <View style={[styles.overlay, { bottom: useBottomInset() }]}>
      <View style={styles.buttons}>{buttons}</View>
      <View
        onLayout={(event) => onPanelHeightChange(event.nativeEvent.layout.height)}
        style={styles.panel}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, gap: spacing.md, pointerEvents: 'box-none' },
  buttons: { alignSelf: 'flex-end', gap: spacing.sm, marginRight: spacing.lg },
  panel: { paddingBottom: spacing.sm + 2 },
});
