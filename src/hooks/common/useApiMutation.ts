import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/services/api/client';
import { isTransientError } from '@/services/api/errors';

import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

export type ApiMutation<Input = void> = UseMutationResult<unknown, Error, Input>;

interface ApiMutationOptions<Input> {
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>;
  /** The `QUERY_KEYS` whose data the request changes. */
  changedKeys: readonly string[];
  successMessage: string;
  /** Offered as Undo beside `successMessage`. */
  onUndo?: () => void;
}

export function invalidateKeys(queryClient: QueryClient, keys: readonly string[]): void {
  for (const key of keys) void queryClient.invalidateQueries({ queryKey: [key] });
}

/** A write that confirms itself in a toast and reloads the data that it changed. */
export function useApiMutation<Input = void>({
  sendRequest,
  changedKeys,
  successMessage,
  onUndo,
}: ApiMutationOptions<Input>): ApiMutation<Input> {
  const { api, queryClient } = useRuntime();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: () => {
      invalidateKeys(queryClient, changedKeys);
      showToast({ message: successMessage, action: onUndo && { label: 'Undo', onPress: onUndo } });
    },
    onError: (error) => {
      // A refusal usually means that someone else changed the record first.
      if (!isTransientError(error)) invalidateKeys(queryClient, changedKeys);
    },
  });
}
