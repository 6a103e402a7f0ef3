import { Image, type ImageProps } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '@/hooks/common/useRuntime';

interface CasePhotoProps extends Pick<ImageProps, 'contentFit' | 'style' | 'accessibilityLabel'> {
  /** Relative to the API address. */
  url: string;
  /** False while only the author and moderators may fetch the photo. */
  isPublic: boolean;
}

/** A photo from the server. It fills its parent unless `style` is given. */
export function CasePhoto({ url, isPublic, ...imageProps }: CasePhotoProps): ReactElement {
  const { apiUrl, sessionManager } = useRuntime();
  const token = isPublic ? null : sessionManager.getToken();
  const source = useMemo(
    () => ({
      uri: apiUrl + url,
      headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    }),
    [apiUrl, token, url],
  );

  return (
    <Image
      source={source}
      recyclingKey={url}
      // A cache would keep a private photo after sign-out.
      cachePolicy={isPublic ? 'disk' : 'none'}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
