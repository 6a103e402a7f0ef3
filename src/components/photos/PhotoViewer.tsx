import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';

import { Overlay } from '@/components/common/Overlay';
import { RoundButton } from '@/components/common/RoundButton';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/hooks/common/useTheme';

import { CasePhoto } from './CasePhoto';
import { PhotoCounter } from './PhotoCounter';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  photoUrls: string[];
  isPublic: boolean;
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos: swipe sideways to page, pinch to zoom, swipe down to close. */
export function PhotoViewer({
  photoUrls,
  isPublic,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <Overlay onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        <Gallery
          data={photoUrls}
          keyExtractor={(url) => url}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={setCurrentIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
          renderItem={(url, index) => (
            <CasePhoto
              url={url}
              isPublic={isPublic}
              accessibilityLabel={`Photo ${index + 1}`}
              contentFit="contain"
              style={{ width, height }}
            />
          )}
        />
        <View style={[styles.header, { top: insets.top + spacing.sm }]}>
          <RoundButton icon="close" label="Close photos" onPress={onClose} />
          <PhotoCounter index={currentIndex} photoCount={photoUrls.length} />
        </View>
      </View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.night },
    header: {
      position: 'absolute',
      left: spacing.md,
      right: spacing.md,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      pointerEvents: 'box-none',
    },
  });
