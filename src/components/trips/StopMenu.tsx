import type { ReactElement } from 'react';

import { useOpenCase, useOpenDirections } from '@/hooks/cases/useCaseActions';
import { useTripProgress } from '@/hooks/trips/useTripProgress';
import type { CaseSummary } from '@/models/case';
import type { Trip } from '@/models/trip';
import { isListedCase } from '@/utils/case';
import { getAccessPoint } from '@/utils/geo';

import type { ListRowProps } from '../common/ListRow';
import { MenuSheet, type MenuItem } from '../common/Menu';

interface StopMenuProps {
  trip: Trip;
  stop: CaseSummary;
  moveActions: ListRowProps[];
  onRemove: () => void;
  onClose: () => void;
}

export function StopMenu({
  trip,
  stop,
  moveActions,
  onRemove,
  onClose,
}: StopMenuProps): ReactElement {
  const openCase = useOpenCase();
  const openDirections = useOpenDirections();
  const { visitedStopIds, markUnvisited } = useTripProgress(trip);
  const items: MenuItem[] = [
    { icon: 'book-outline', title: 'Open case', onPress: () => openCase(stop) },
    isListedCase(stop) && {
      icon: 'navigate-outline',
      title: 'Directions',
      onPress: () => openDirections(getAccessPoint(stop), stop.title),
    },
    visitedStopIds.includes(stop.id) && {
      icon: 'arrow-undo-outline',
      title: 'Mark as not visited',
      onPress: () => markUnvisited(stop.id),
    },
    ...moveActions,
    { kind: 'destructive', icon: 'trash-outline', title: 'Remove from trip', onPress: onRemove },
  ];
  return <MenuSheet title={stop.title} items={items} onClose={onClose} />;
}
