import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { parseCaseLink } from '@/utils/links';

/** Holds a case link that arrives before onboarding is done, and opens it afterwards. */
export function useDeferredCaseLink(isOnboarded: boolean): void {
  const navigation = useNavigation();
  const pendingCaseId = useRef<string>(undefined);

  useEffect(() => {
    if (isOnboarded) return;
    function holdLink(url: string | null): void {
      pendingCaseId.current = parseCaseLink(url ?? '') ?? pendingCaseId.current;
    }
    void Linking.getInitialURL().then(holdLink);
    const subscription = Linking.addEventListener('url', ({ url }) => holdLink(url));
    return () => subscription.remove();
  }, [isOnboarded]);

  useEffect(() => {
    const caseId = pendingCaseId.current;
    if (!isOnboarded || caseId === undefined) return;
    pendingCaseId.current = undefined;
    navigation.navigate('CaseDetail', { caseId });
  }, [isOnboarded, navigation]);
}
