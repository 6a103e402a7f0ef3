import { noop } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { MAX_FREE_STOPS } from '@/constants/limits';
import { useTripEditor } from '@/hooks/trips/useTripEditor';
import { useHasOnlineSession, useRequireOnlineSession } from '@/hooks/trips/useTripMutation';
import type { CaseSummary } from '@/models/case';
import type { Trip } from '@/models/trip';

import { DestructiveDialog } from '../common/DestructiveDialog';
import { StopMenu } from './StopMenu';
import { StopRow } from './StopRow';

const MOVES = [
  { title: 'Move up', icon: 'arrow-up', offset: -1 },
  { title: 'Move down', icon: 'arrow-down', offset: 1 },
] as const;

interface StopItemProps {
  trip: Trip;
  stop: CaseSummary;
  onDragStart: () => void;
}

/** A stop's row, with the menu and the confirmation that it opens. */
export function StopItem({ trip, stop, onDragStart }: StopItemProps): ReactElement {
  const [openPanel, setOpenPanel] = useState<'menu' | 'confirmation' | null>(null);
  const { isOverFreeLimit, moveStop, removeStop } = useTripEditor(trip);
  const hasOnlineSession = useHasOnlineSession();
  const requireOnlineSession = useRequireOnlineSession();
  const index = trip.stopIds.indexOf(stop.id);
  const moveActions = MOVES.filter(({ offset }) => index + offset in trip.stops).map(
    ({ offset, ...action }) => ({ ...action, onPress: () => moveStop(index, index + offset) }),
  );

  function closePanel(): void {
    setOpenPanel(null);
  }

  return (
    <>
      <StopRow
        trip={trip}
        stop={stop}
        moveActions={moveActions}
        onPress={() => setOpenPanel('menu')}
        // After a refused drop, the list would keep drawing the rows in their dropped order.
        onDragStart={hasOnlineSession ? onDragStart : () => requireOnlineSession(noop)}
      />
      {openPanel === 'menu' && (
        <StopMenu
          trip={trip}
          stop={stop}
          moveActions={moveActions}
          onRemove={isOverFreeLimit ? () => setOpenPanel('confirmation') : () => removeStop(stop)}
          onClose={closePanel}
        />
      )}
      {openPanel === 'confirmation' && (
        <DestructiveDialog
          title="Remove this stop?"
          message={`A free trip holds ${MAX_FREE_STOPS} stops, so you would need Premium to add ${stop.title} back.`}
          confirmLabel="Remove stop"
          onConfirm={() => removeStop(stop)}
          onClose={closePanel}
        />
      )}
    </>
  );
}
