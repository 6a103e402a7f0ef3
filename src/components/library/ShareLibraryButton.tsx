import type { ReactElement } from 'react';

import { useShareGpx } from '@/hooks/cases/useShareGpx';
import type { CaseSummary } from '@/models/case';
import type { Library } from '@/models/library';

import { RoundButton } from '../common/RoundButton';

const EXPORT_NAMES = { saved: 'Lorepike Saved', found: 'Lorepike Found' };

interface ShareLibraryButtonProps {
  list: keyof Library;
  cases: CaseSummary[];
}

/** Renders nothing for an empty list. */
export function ShareLibraryButton({ list, cases }: ShareLibraryButtonProps): ReactElement | null {
  const shareGpx = useShareGpx();
  if (cases.length === 0) return null;
  return (
    <RoundButton
      icon="share-outline"
      label="Share as GPX"
      onPress={() => shareGpx({ name: EXPORT_NAMES[list], cases })}
    />
  );
}
