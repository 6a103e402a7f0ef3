import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useEndpointEditor } from '@/hooks/trips/useEndpointEditor';
import { useLegLabel } from '@/hooks/trips/useLegLabel';
import { useRequireOnlineSession } from '@/hooks/trips/useTripMutation';
import type { EndpointKind, Trip } from '@/models/trip';

import { Icon } from '../common/Icon';
import { MenuSheet } from '../common/Menu';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { OriginPicker } from '../search/OriginPicker';
import { STOP_MARKER_SIZE } from './StopMarker';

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

  function closePanel(): void {
    setOpenPanel(null);
  }

  return (
    <>
      <Touchable
        onPress={() => requireOnlineSession(() => setOpenPanel(endpoint ? 'menu' : 'picker'))}
        style={styles.row}
      >
        <View style={styles.icon}>
          {isLocating ? <Spinner /> : <Icon name={icon} size={20} color="link" />}
        </View>
        {endpoint ? (
          <View style={styles.details}>
            <Text variant="label" numberOfLines={2}>
              {endpoint.name}
            </Text>
            <Text variant="small" color="textSecondary">
              {kind === 'destination' ? (finalLegLabel ?? label) : label}
            </Text>
          </View>
        ) : (
          <Text variant="smallLabel" color="link" style={styles.details}>
            {prompt}
          </Text>
        )}
      </Touchable>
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

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  icon: { width: STOP_MARKER_SIZE, alignItems: 'center' },
  details: { flex: 1, gap: 2 },
});
