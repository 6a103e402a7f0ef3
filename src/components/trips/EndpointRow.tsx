import { useState, type ReactElement } from 'react';

import { useEndpointEditor } from '@/hooks/trips/useEndpointEditor';
import { useLegLabel } from '@/hooks/trips/useLegLabel';
import { useRequireOnlineSession } from '@/hooks/trips/useTripMutation';
import type { EndpointKind, Trip } from '@/models/trip';
import { joinDetails } from '@/utils/format';

import { MenuSheet } from '../common/Menu';
import { OriginPicker } from '../search/OriginPicker';
import { ItineraryRow } from './ItineraryRow';

const KIND_DETAILS = {
  origin: { icon: 'radio-button-on', label: 'Starting point', prompt: 'Add a starting point' },
  destination: {
    icon: { material: 'flag-checkered' },
    label: 'Destination',
    prompt: 'Add a destination',
  },
} as const;

/** Shows, sets and clears a trip's origin or destination. */
export function EndpointRow({ trip, kind }: { trip: Trip; kind: EndpointKind }): ReactElement {
  const [openPanel, setOpenPanel] = useState<'menu' | 'picker' | null>(null);
  const { isLocating, selectEndpoint, clearEndpoint } = useEndpointEditor(trip, kind);
  const requireOnlineSession = useRequireOnlineSession();
  const finalLegLabel = useLegLabel(trip, null);
  const { icon, label, prompt } = KIND_DETAILS[kind];
  const endpoint = trip[kind];
  const subtitle = kind === 'destination' ? joinDetails(label, finalLegLabel) : label;

  function closePanel(): void {
    setOpenPanel(null);
  }

  return (
    <>
      <ItineraryRow
        icon={icon}
        title={endpoint?.name ?? prompt}
        subtitle={endpoint ? subtitle : undefined}
        isLoading={isLocating}
        onPress={() => requireOnlineSession(() => setOpenPanel(endpoint ? 'menu' : 'picker'))}
      />
      {openPanel === 'menu' && (
        <MenuSheet
          title={label}
          items={[
            { icon: 'search', title: 'Change', onPress: () => setOpenPanel('picker') },
            { kind: 'destructive', icon: 'trash-outline', title: 'Remove', onPress: clearEndpoint },
          ]}
          onClose={closePanel}
        />
      )}
      {openPanel === 'picker' && <OriginPicker onSelect={selectEndpoint} onClose={closePanel} />}
    </>
  );
}
