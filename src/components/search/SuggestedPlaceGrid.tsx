import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SUGGESTED_PLACES } from '@/constants/suggestedPlaces';
import { type Theme, radii, spacing } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';
import type { Place } from '@/models/case';

import { SceneArt } from '../common/SceneArt';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useTileStyle } from '../common/useTileStyle';

/** Two fit across the smallest phone. */
const MIN_TILE_WIDTH = 136;

export function SuggestedPlaceGrid({
  onSelect,
}: {
  onSelect: (place: Place) => void;
}): ReactElement {
  const styles = useStyles(createStyles);
  const tileStyle = useTileStyle(MIN_TILE_WIDTH);

  return (
    <Section title="Famously strange towns">
      <View style={styles.grid}>
        {SUGGESTED_PLACES.map(({ place, scene, tagline }) => (
          <Touchable
            key={place.name}
            onPress={() => onSelect(place)}
            style={[styles.tile, tileStyle]}
          >
            <SceneArt scene={scene} contentPosition={{ top: '35%' }} style={styles.art} />
            <View style={styles.caption}>
              <Text variant="label">{place.name}</Text>
              <Text variant="caption" color="textSecondary">
                {tagline}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    tile: {
      borderRadius: radii.card,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    art: { width: '100%', aspectRatio: 1.6 },
    caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  });
