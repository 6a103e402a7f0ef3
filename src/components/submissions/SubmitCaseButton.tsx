import type { ReactElement } from 'react';

import { RoundButton } from '@/components/common/RoundButton';
import { useOpenSubmitCase } from '@/hooks/submissions/useOpenSubmitCase';

export function SubmitCaseButton(): ReactElement {
  const openSubmitCase = useOpenSubmitCase();
  return <RoundButton icon="add" label="Submit a case" onPress={openSubmitCase} />;
}
