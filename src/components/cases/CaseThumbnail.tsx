import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import type { CaseSummary } from '@/models/case';

import { SceneArt } from '../common/SceneArt';

interface CaseThumbnailProps {
  caseSummary: CaseSummary;
  size: number;
}

/** The case's first photo over its cover art, which shows whenever the photo does not. */
export function CaseThumbnail({ caseSummary, size }: CaseThumbnailProps): ReactElement {
  const { apiUrl } = useRuntime();
  const { coverScene, thumbnailUrl } = caseSummary;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <SceneArt scene={coverScene} />
      {thumbnailUrl !== null && (
        <Image
          source={{ uri: apiUrl + thumbnailUrl }}
          recyclingKey={thumbnailUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.thumbnail, overflow: 'hidden' } });
