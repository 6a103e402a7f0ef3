import { QUERY_KEYS } from '@/constants/queryKeys';
import { getCurrentUser } from '@/services/api/account';

import { useRuntime } from '../common/useRuntime';
import { useUserSync } from './useUserSync';

/** Keeps the stored user current. */
export function useAccountSync(): void {
  const { api, sessionManager } = useRuntime();
  useUserSync(
    [QUERY_KEYS.currentUser],
    (signal) => getCurrentUser(api, signal).then(sessionManager.updateUser),
    { notifyOnChangeProps: [] },
  );
}
