import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { type CaseFormControl, caseFormSchema } from '@/models/caseForm';
import type { DuplicateCase } from '@/models/community';
import { listDuplicateCases } from '@/services/api/submissions';

import { useDebouncedState } from '../common/useDebouncedState';
import { useRuntime } from '../common/useRuntime';

const DUPLICATE_DEBOUNCE_MS = 400;

/** Cases that have the form's title and lie near its pin. */
export function useDuplicateCases(control: CaseFormControl): DuplicateCase[] {
  const { api } = useRuntime();
  const [excludeId, typedTitle, point] = useWatch({ control, name: ['id', 'title', 'point'] });
  const [title, setTitle] = useDebouncedState(typedTitle, DUPLICATE_DEBOUNCE_MS);
  useEffect(() => setTitle(typedTitle), [setTitle, typedTitle]);

  const isTitleValid = caseFormSchema.shape.title.safeParse(title).success;
  const query = point && isTitleValid ? { ...point, title, excludeId } : undefined;
  const { data } = useQuery({
    queryKey: [QUERY_KEYS.cases, 'duplicates', query],
    queryFn: query ? ({ signal }) => listDuplicateCases(api, query, signal) : skipToken,
    meta: { errorToast: 'none' },
  });
  return data?.items ?? [];
}
