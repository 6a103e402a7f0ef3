import { useId, useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { useStores } from '@/hooks/common/useRuntime';

import { AccessibilityLayer } from './AccessibilityLayer';

/** Renders above every screen, and takes keyboard and screen reader focus from what it covers. */
export function ModalPortal({ children }: PropsWithChildren): ReactElement {
  const { modals } = useStores();
  const modalId = useId();

  // A layout effect runs before the portal mounts `children`, so their `autoFocus` still applies.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    modals.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () =>
      modals.setState(({ modalIds }) => ({ modalIds: modalIds.filter((id) => id !== modalId) }));
  }, [modalId, modals]);

  return (
    <Portal>
      <AccessibilityLayer modalId={modalId}>{children}</AccessibilityLayer>
    </Portal>
  );
}
