import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Fade } from '@/components/common/Fade';
import { SceneArt } from '@/components/common/SceneArt';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing } from '@/constants/theme';
import type { Case, CaseSummary } from '@/models/case';
import { isFullCase, isListedCase } from '@/utils/case';

import { WrapRow } from '../common/WrapRow';
import { LibraryBadges } from '../library/LibraryBadges';
import { CasePhoto } from './CasePhoto';
import { PhotoCounter } from './PhotoCounter';
import { PhotoViewer } from './PhotoViewer';

/** The case's photos as a pager, over the cover art that shows whenever no photo does. */
export function CaseCover({ caseRecord }: { caseRecord: Case | CaseSummary }): ReactElement {
  const photoUrls = isFullCase(caseRecord) ? caseRecord.photoUrls : [];
  return (
    <>
      <SceneArt scene={caseRecord.coverScene} />
      {photoUrls.length > 0 && (
        <PhotoPager
          key={photoUrls.join()}
          photoUrls={photoUrls}
          isPublic={isListedCase(caseRecord)}
        />
      )}
      {/* Over the picture, so that a new badge never moves the actions below. */}
      <WrapRow style={styles.badges}>
        <LibraryBadges caseId={caseRecord.id} />
      </WrapRow>
    </>
  );
}

function PhotoPager({
  photoUrls,
  isPublic,
}: {
  photoUrls: string[];
  isPublic: boolean;
}): ReactElement {
  const { width } = useSafeAreaFrame();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {photoUrls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={`Open photo ${index + 1} of ${photoUrls.length}`}
            onPress={() => setViewerIndex(index)}
            style={[styles.page, { width }]}
          >
            <CasePhoto url={url} isPublic={isPublic} />
          </Touchable>
        ))}
      </ScrollView>
      {/* Keeps the light status bar readable on a bright photo. */}
      <Fade color="night" edge="top" style={styles.fade} />
      <PhotoCounter index={pageIndex} photoCount={photoUrls.length} style={styles.counter} />
      {viewerIndex !== undefined && (
        <PhotoViewer
          photoUrls={photoUrls}
          isPublic={isPublic}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { position: 'absolute', left: spacing.lg, bottom: radii.sheet + spacing.md },
  page: { height: '100%' },
  fade: { top: 0, height: 110, opacity: 0.6 },
  counter: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.md },
});
