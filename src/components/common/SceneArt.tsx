import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_ART } from '@/constants/coverArt';
import type { CoverScene } from '@/models/case';

interface SceneArtProps extends Pick<ImageProps, 'style' | 'contentPosition'> {
  scene: CoverScene;
}

/** A decorative illustration. It fills its parent unless `style` is given. */
export function SceneArt({
  scene,
  style = StyleSheet.absoluteFill,
  contentPosition,
}: SceneArtProps): ReactElement {
  return (
    <Image
      source={COVER_ART[scene]}
      accessibilityLabel=""
      contentPosition={contentPosition}
      style={style}
    />
  );
}
