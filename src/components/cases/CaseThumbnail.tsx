import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CasePhoto } from '@/components/photos/CasePhoto';
import { radii } from '@/constants/theme';
import type { CaseSummary } from '@/models/case';
import { isListedCase } from '@/utils/case';

import { SceneArt } from '../common/SceneArt';

interface CaseThumbnailProps {
  caseSummary: CaseSummary;
  size: number;
}

/** The case's first photo over its cover art, which shows whenever the photo does not. */
export function CaseThumbnail({ caseSummary, size }: CaseThumbnailProps): ReactElement {
  const { coverScene, thumbnailUrl } = caseSummary;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <SceneArt scene={coverScene} />
      {thumbnailUrl !== null && (
        <CasePhoto url={thumbnailUrl} isPublic={isListedCase(caseSummary)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.thumbnail, overflow: 'hidden' } });
