import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { CameraPermissionError, type PhotoSource, pickPhotos } from '@/services/photos/photoPicker';
import { deleteUnusedPhotos } from '@/stores/draftStore';
import type { Toast } from '@/stores/toastStore';

import { useRuntime, useStores } from '../common/useRuntime';
import { useToast } from '../common/useToast';

interface PhotoPicker {
  isPicking: boolean;
  openPicker: (source: PhotoSource) => void;
}

function getFailureToast(error: Error): Toast {
  if (!(error instanceof CameraPermissionError)) {
    return { message: 'That photo couldn’t be added. Try another one.' };
  }
  return {
    message: 'Allow the camera to take a photo for your case.',
    action: { label: 'Open Settings', onPress: () => void Linking.openSettings() },
  };
}

export function usePhotoPicker(
  maxCount: number,
  onPicked: (fileNames: string[]) => void,
): PhotoPicker {
  const { photoFiles, stores } = useRuntime();
  const { showToast } = useToast();
  const { name, params } = useRoute();

  const { mutate, isPending } = useMutation({
    mutationFn: (source: PhotoSource) => pickPhotos(photoFiles, source, maxCount),
    onMutate: () => stores.drafts.setState({ pickerRoute: { name, params } }),
    onSuccess: (fileNames) => {
      if (fileNames.length > 0) onPicked(fileNames);
      // A form that has closed in the meantime adds nothing to its draft.
      deleteUnusedPhotos(stores.drafts.getState(), photoFiles, fileNames);
    },
    onError: (error) => showToast(getFailureToast(error)),
    onSettled: () => stores.drafts.setState({ pickerRoute: null }),
    meta: { errorToast: 'none' },
  });

  useEffect(() => mutate('interrupted'), [mutate]);

  return { isPicking: isPending, openPicker: mutate };
}

/** On launch, reopens the form whose photo picker was open when the system ended the app. */
export function useInterruptedFormRecovery(): void {
  const navigation = useNavigation();
  const { drafts } = useStores();

  useEffect(() => {
    const { pickerRoute } = drafts.getState();
    if (!pickerRoute) return;
    drafts.setState({ pickerRoute: null });
    navigation.dispatch(CommonActions.navigate(pickerRoute.name, pickerRoute.params));
  }, [drafts, navigation]);
}
