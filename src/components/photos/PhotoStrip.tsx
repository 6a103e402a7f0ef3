import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionTile, ActionTileRow } from '@/components/common/ActionTile';
import { Text } from '@/components/common/Text';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { usePhotoPicker } from '@/hooks/photos/usePhotoPicker';
import type { FormPhoto } from '@/models/caseForm';

import { PhotoTile } from './PhotoTile';

interface PhotoStripProps {
  photos: FormPhoto[];
  onChange: (photos: FormPhoto[]) => void;
}

export function PhotoStrip({ photos, onChange }: PhotoStripProps): ReactElement {
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const { isPicking, openPicker } = usePhotoPicker(remainingCount, (fileNames) =>
    onChange([...photos, ...fileNames.map((fileName) => ({ fileName }))]),
  );

  return (
    <>
      {photos.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.tiles}
        >
          {photos.map((photo, index) => (
            <PhotoTile
              key={'url' in photo ? photo.url : photo.fileName}
              photo={photo}
              photoNumber={index + 1}
              onRemove={() => onChange(photos.filter((other) => other !== photo))}
            />
          ))}
        </ScrollView>
      )}
      {remainingCount > 0 && (
        <ActionTileRow>
          <ActionTile
            icon="camera-outline"
            label="Take photo"
            isDisabled={isPicking}
            onPress={() => openPicker('camera')}
          />
          <ActionTile
            icon="images-outline"
            label="Choose photos"
            isLoading={isPicking}
            onPress={() => openPicker('library')}
          />
        </ActionTileRow>
      )}
      <Text variant="small" color="textSecondary">
        Up to {MAX_PHOTO_COUNT} of your own photos. The first is the cover, and location tags are
        removed.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
