import type { ReactElement } from 'react';

import { IconButton } from '../common/IconButton';

interface StopToggleProps {
  /** The case's title. */
  title: string;
  isStop: boolean;
  onPress: () => void;
}

export function StopToggle({ title, isStop, onPress }: StopToggleProps): ReactElement {
  return (
    <IconButton
      icon={isStop ? 'checkmark-circle' : 'add-circle'}
      iconSize={30}
      color={isStop ? 'success' : 'link'}
      label={`${isStop ? 'Remove' : 'Add'} ${title}`}
      onPress={onPress}
    />
  );
}
