import { useState, type ReactElement } from 'react';

import { useShareGpx } from '@/hooks/cases/useShareGpx';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useTripEditor } from '@/hooks/trips/useTripEditor';
import { useRequireOnlineSession, useTripMutation } from '@/hooks/trips/useTripMutation';
import { useTripProgress } from '@/hooks/trips/useTripProgress';
import type { Trip } from '@/models/trip';

import { Dialog } from '../common/Dialog';
import { MenuSheet, type MenuItem } from '../common/Menu';
import { TripNameDialog } from './TripNameDialog';

interface TripDialogProps {
  trip: Trip;
  onClose: () => void;
}

interface TripMenuProps {
  trip: Trip;
  renderButton: (openMenu: () => void) => ReactElement;
}

function DeleteTripDialog({ trip, onClose }: TripDialogProps): ReactElement {
  const { isPending, runMutation } = useTripMutation(useRuntime().tripManager.deleteTrip, {
    onError: onClose,
  });
  return (
    <Dialog
      title="Delete this trip?"
      message={`“${trip.name}” will be gone for good. Your saved and Found cases stay.`}
      confirmButton={{
        variant: 'destructive',
        label: 'Delete for good',
        isLoading: isPending,
        onPress: () => runMutation(trip.id),
      }}
      onCancel={onClose}
    />
  );
}

/** The actions on a whole trip, for its card and for Trip Detail. */
export function TripMenu({ trip, renderButton }: TripMenuProps): ReactElement {
  const [openPanel, setOpenPanel] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const { editTrip } = useTripEditor(trip);
  const { isStarted, endTrip } = useTripProgress(trip);
  const requireOnlineSession = useRequireOnlineSession();
  const shareGpx = useShareGpx();

  function closePanel(): void {
    setOpenPanel(null);
  }

  function openDialog(dialog: 'rename' | 'delete'): void {
    requireOnlineSession(() => setOpenPanel(dialog));
  }

  function renameTrip(name: string): void {
    closePanel();
    editTrip({ type: 'rename', name });
  }

  const items: MenuItem[] = [
    isStarted && { icon: 'stop-circle-outline', title: 'End trip', onPress: endTrip },
    { icon: 'pencil-outline', title: 'Rename', onPress: () => openDialog('rename') },
    {
      icon: 'share-outline',
      title: 'Share as GPX',
      onPress: () => shareGpx({ name: trip.name, cases: trip.stops, isRoute: true }),
    },
    {
      kind: 'destructive',
      icon: 'trash-outline',
      title: 'Delete trip',
      onPress: () => openDialog('delete'),
    },
  ];

  return (
    <>
      {renderButton(() => setOpenPanel('menu'))}
      {openPanel === 'menu' && <MenuSheet title={trip.name} items={items} onClose={closePanel} />}
      {openPanel === 'rename' && (
        <TripNameDialog
          title="Rename trip"
          confirmLabel="Save name"
          defaultName={trip.name}
          onSubmit={renameTrip}
          onCancel={closePanel}
        />
      )}
      {openPanel === 'delete' && <DeleteTripDialog trip={trip} onClose={closePanel} />}
    </>
  );
}
