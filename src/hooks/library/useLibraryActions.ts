import { useMutation } from '@tanstack/react-query';

import type { CaseSummary } from '@/models/case';
import { ERROR_MESSAGES } from '@/services/api/errorMessages';
import { playSuccessHaptic, playTapHaptic } from '@/services/haptics';
import { getPrecisePosition } from '@/services/location/position';
import { isWithinFoundRadius } from '@/utils/library';

import { useRequireSignIn, useSessionGuard } from '../account/useSession';
import { useRuntime } from '../common/useRuntime';
import { useToast } from '../common/useToast';
import { useIsInLibrary } from './useLibrary';

/** Like `useRequireSignIn`, but an expired token is enough: the action waits in the queue. */
function useRequireUser(): (action: () => void) => void {
  const { stores } = useRuntime();
  const requireSignIn = useRequireSignIn();
  return (action) => (stores.session.getState().user ? action() : requireSignIn(action));
}

export function useSaveToggle(caseSummary: CaseSummary): {
  isSaved: boolean;
  toggleSaved: () => void;
} {
  const { caseCache, syncEngine } = useRuntime();
  const requireUser = useRequireUser();
  const isSaved = useIsInLibrary('saved', caseSummary.id);

  function enqueueToggle(): void {
    playTapHaptic();
    caseCache.addCase(caseSummary);
    void syncEngine.enqueueAction({
      type: isSaved ? 'unsave' : 'save',
      caseId: caseSummary.id,
      createdAt: new Date().toISOString(),
    });
  }

  return { isSaved, toggleSaved: () => requireUser(enqueueToggle) };
}

export function useMarkFound(caseSummary: CaseSummary): {
  isLocating: boolean;
  markFound: () => void;
} {
  const { caseCache, location, syncEngine } = useRuntime();
  const { showToast } = useToast();
  const requireUser = useRequireUser();
  const assertSameSession = useSessionGuard();

  const locate = useMutation({
    mutationFn: () => getPrecisePosition(location).finally(assertSameSession),
    onSuccess: ({ lat, lng }) => {
      if (!isWithinFoundRadius({ lat, lng }, caseSummary)) {
        return showToast({ message: ERROR_MESSAGES.too_far_from_case });
      }
      playSuccessHaptic();
      caseCache.addCase(caseSummary);
      void syncEngine.enqueueAction({
        type: 'found',
        caseId: caseSummary.id,
        position: { lat, lng },
        createdAt: new Date().toISOString(),
      });
    },
  });

  return { isLocating: locate.isPending, markFound: () => requireUser(() => locate.mutate()) };
}
