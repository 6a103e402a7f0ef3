import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing, type Theme } from '@/constants/theme';
import { useRuntime } from '@/hooks/common/useRuntime';
import { useStyles } from '@/hooks/common/useTheme';
import { usePhotoUpload } from '@/hooks/photos/usePhotoUpload';
import type { FormPhoto } from '@/models/caseForm';

import { CasePhoto } from './CasePhoto';

const PHOTO_TILE_SIZE = 104;

interface PhotoTileProps {
  photo: FormPhoto;
  photoNumber: number;
  onRemove: () => void;
}

export function PhotoTile({ photo, photoNumber, onRemove }: PhotoTileProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      {'url' in photo ? (
        <CasePhoto url={`${photo.url}/thumbnail`} isPublic={false} />
      ) : (
        <LocalPhoto fileName={photo.fileName} photoNumber={photoNumber} />
      )}
      <Touchable
        aria-label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeDisc}>
          <Icon name="close" size={16} color="onFill" />
        </View>
      </Touchable>
    </View>
  );
}

function LocalPhoto({
  fileName,
  photoNumber,
}: {
  fileName: string;
  photoNumber: number;
}): ReactElement {
  const styles = useStyles(createStyles);
  const { photoFiles } = useRuntime();
  const { isFetching, isError, isSuccess, refetch } = usePhotoUpload(fileName);

  return (
    <>
      <Image
        source={photoFiles.getFileUri(fileName)}
        // A cached copy would outlive the draft.
        cachePolicy="none"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {isFetching && (
        <View style={styles.scrim}>
          <Spinner color="onFill" />
          <Badge tone="info" label="Uploading" />
        </View>
      )}
      {!isFetching && isError && (
        <Touchable
          aria-label={`Retry uploading photo ${photoNumber}`}
          onPress={() => void refetch()}
          style={styles.scrim}
        >
          <Badge tone="error" icon="refresh" label="Retry" />
        </Touchable>
      )}
      {!isFetching && isSuccess && (
        <View style={styles.status}>
          <Badge tone="success" icon="checkmark" label="Uploaded" />
        </View>
      )}
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      width: PHOTO_TILE_SIZE,
      height: PHOTO_TILE_SIZE,
      borderRadius: radii.thumbnail,
      backgroundColor: colors.track,
      overflow: 'hidden',
    },
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.md,
      paddingBottom: 6,
      backgroundColor: colors.scrim,
    },
    status: { position: 'absolute', bottom: 6, alignSelf: 'center' },
    removeTarget: {
      position: 'absolute',
      right: 0,
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'flex-end',
      padding: 6,
    },
    removeDisc: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.night },
  });
