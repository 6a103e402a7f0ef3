import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useLibraryCaseIds } from '@/hooks/library/useLibrary';
import type { Trip } from '@/models/trip';
import { METERS_PER_MILE } from '@/utils/geo';
import { getListedStops } from '@/utils/trip';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SceneArt } from '../common/SceneArt';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface TripSummarySheetProps {
  trip: Trip;
  onClose: () => void;
}

export function TripSummarySheet({ trip, onClose }: TripSummarySheetProps): ReactElement {
  const stops = getListedStops(trip);
  const foundIds = useLibraryCaseIds('found');
  const statistics = [
    { label: 'Stops', value: stops.length },
    { label: 'Found', value: stops.filter(({ id }) => foundIds.includes(id)).length },
    {
      label: trip.isEstimate ? 'Est. miles' : 'Miles',
      value: Math.round((trip.routeDistanceM ?? 0) / METERS_PER_MILE),
    },
  ];
  return (
    <Sheet title="Trip complete" onClose={onClose}>
      <SceneArt scene={stops.at(-1)?.coverScene ?? 'lonely_road'} style={styles.art} />
      <Card style={styles.statistics}>
        {statistics.map(({ label, value }) => (
          <View key={label} accessible style={styles.statistic}>
            <Text variant="title">{value.toLocaleString('en-US')}</Text>
            <Text variant="small" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </Card>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  art: { height: 170, borderRadius: radii.card },
  statistics: { flexDirection: 'row', gap: 0 },
  statistic: { flex: 1, alignItems: 'center' },
});
