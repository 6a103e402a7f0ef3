import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useBackHandler } from '@/hooks/common/useBackHandler';

import { ModalPortal } from './ModalPortal';

const FADE_DURATION_MS = 160;

interface OverlayProps extends PropsWithChildren {
  /** Called for Android's Back and for the screen reader's escape gesture. */
  onClose: () => void;
}

/** A modal layer above every screen and the tab bar. */
export function Overlay({ onClose, children }: OverlayProps): ReactElement {
  useBackHandler(onClose);
  return (
    <ModalPortal>
      <Animated.View
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(FADE_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </ModalPortal>
  );
}
