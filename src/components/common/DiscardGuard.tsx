import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { DestructiveDialog } from './DestructiveDialog';

interface DiscardGuardProps {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before the screen closes with unsent changes, by button, gesture or Android's Back. */
export function DiscardGuard({ hasChanges, onDiscard }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <DestructiveDialog
      title="Discard your changes?"
      message="They haven’t been sent."
      confirmLabel="Discard changes"
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
