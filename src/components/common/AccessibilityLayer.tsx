import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/common/useRuntime';
import { useIsScreenReaderEnabled } from '@/hooks/common/useScreenReader';

interface AccessibilityLayerProps extends PropsWithChildren {
  /** Omit it for the screens, which lie below every modal. */
  modalId?: string;
}

/**
 * Hides its content from the screen reader while a modal covers it. `accessibilityViewIsModal`
 * cannot: Android lacks it, and on iOS it hides only siblings, of which a portal has none.
 */
export function AccessibilityLayer({ modalId, children }: AccessibilityLayerProps): ReactElement {
  const isCovered = useStore(useStores().modals, ({ modalIds }) => modalIds.at(-1) !== modalId);
  const isHidden = useIsScreenReaderEnabled() && isCovered;
  return (
    <View
      // View flattening would otherwise reparent the native children on each change.
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
