import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme } from '@/constants/theme';
import { useOpenCase, useOpenDirections } from '@/hooks/cases/useCaseActions';
import { useStyles } from '@/hooks/common/useTheme';
import { useTripProgress } from '@/hooks/trips/useTripProgress';
import type { Trip } from '@/models/trip';
import { formatCount } from '@/utils/format';
import { getDriveTargets, getListedStops } from '@/utils/trip';

import { Card } from '../common/Card';
import { LinkButton } from '../common/LinkButton';
import { Text } from '../common/Text';
import { WrapRow } from '../common/WrapRow';

/** Where the user is heading. Renders nothing unless the trip is started. */
export function TripProgressCard({ trip }: { trip: Trip }): ReactElement | null {
  const styles = useStyles(createStyles);
  const openCase = useOpenCase();
  const openDirections = useOpenDirections();
  const { isStarted, remainingTargets } = useTripProgress(trip);
  const [target] = remainingTargets;
  if (!isStarted || !target) return null;

  const { stop } = target;
  const targets = getDriveTargets(trip);
  const visitedCount = targets.length - remainingTargets.length;
  return (
    <Card>
      <View aria-hidden style={styles.track}>
        {targets.map((_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index < visitedCount && styles.visitedSegment,
              index === visitedCount && styles.currentSegment,
            ]}
          />
        ))}
      </View>
      <View accessible aria-live="polite">
        <Text variant="label">Heading to {target.name}</Text>
        <Text variant="small" color="textSecondary">
          {visitedCount} of {formatCount(getListedStops(trip).length, 'stop')} visited
        </Text>
      </View>
      <WrapRow style={styles.links}>
        <LinkButton label="Directions" onPress={() => openDirections(target, target.name)} />
        {stop && <LinkButton label="Read the case" onPress={() => openCase(stop)} />}
      </WrapRow>
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
    visitedSegment: { backgroundColor: colors.success },
    currentSegment: { backgroundColor: colors.link },
    links: { columnGap: spacing.xl },
  });
