import { useNavigation } from '@react-navigation/native';
import { Platform, Share } from 'react-native';

import type { CaseSummary } from '@/models/case';
import type { Coordinates } from '@/models/geo';
import { getCaseLink, getDirectionsUrl } from '@/utils/links';

import { useOpenUrl } from '../common/useOpenUrl';
import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';

/** Caches the summary first, so that Case Detail draws before any reply. */
export function useOpenCase(): (caseSummary: CaseSummary) => void {
  const navigation = useNavigation();
  const { caseCache } = useRuntime();
  return (caseSummary) => {
    caseCache.recordView(caseSummary);
    navigation.navigate('CaseDetail', { caseId: caseSummary.id });
  };
}

export function useOpenDirections(): (destination: Coordinates, label: string) => void {
  const openUrl = useOpenUrl();
  return (destination, label) =>
    openUrl(
      getDirectionsUrl(destination, label, Platform.OS),
      'Install a maps app to get directions.',
    );
}

export function useShareCase(): (caseSummary: CaseSummary) => void {
  const { showError } = useToast();
  return ({ id, title, locality }) => {
    const message = `${title} (${locality}) on Lorepike: ${getCaseLink(id)}`;
    Share.share({ title, message }).catch(showError);
  };
}
