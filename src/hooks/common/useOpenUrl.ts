import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Opens `url` in another app, and shows `failureMessage` when no app handles it. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const { showToast } = useToast();
  return (url, failureMessage) => {
    Linking.openURL(url).catch(() => showToast({ message: failureMessage }));
  };
}
