import { type ReactElement, useState } from 'react';

import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/TextField';
import type { Coordinates } from '@/models/geo';
import { parseCoordinates } from '@/utils/coordinates';

interface CoordinatesDialogProps {
  onSubmit: (point: Coordinates) => void;
  onClose: () => void;
}

export function CoordinatesDialog({ onSubmit, onClose }: CoordinatesDialogProps): ReactElement {
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const point = parseCoordinates(text);

  function submitPoint(): void {
    setIsSubmitted(true);
    if (point) onSubmit(point);
  }

  return (
    <Dialog
      title="Type coordinates"
      confirmButton={{ label: 'Go there', onPress: submitPoint }}
      onCancel={onClose}
    >
      <TextField
        label="Latitude, longitude"
        placeholder="38.8445, -82.1371"
        hint="You can paste them from a maps app."
        errorMessage={
          isSubmitted && !point
            ? 'Enter the latitude, then the longitude, like 38.8445, -82.1371.'
            : undefined
        }
        autoFocus
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="go"
        // No `value`: the portal passes it on one commit late, which resets the text and cursor.
        onChangeText={setText}
        onSubmitEditing={submitPoint}
      />
    </Dialog>
  );
}
