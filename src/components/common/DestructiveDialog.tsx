import type { ReactElement } from 'react';

import { Dialog } from './Dialog';

interface DestructiveDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Confirms an action that has no Undo, and closes as soon as the user has answered. */
export function DestructiveDialog({
  confirmLabel,
  onConfirm,
  onClose,
  ...text
}: DestructiveDialogProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      {...text}
      confirmButton={{ variant: 'destructive', label: confirmLabel, onPress: confirmAction }}
      onCancel={onClose}
    />
  );
}
