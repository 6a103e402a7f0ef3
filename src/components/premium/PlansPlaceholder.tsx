import type { ReactElement } from 'react';

import { usePlans } from '@/hooks/premium/useCheckout';

import { Notice } from '../common/Notice';
import { RetryNotice } from '../common/RetryNotice';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** Stands in for Subscribe while the plans load, after a failure, and when none is on sale. */
export function PlansPlaceholder(): ReactElement {
  const { isPending, isError, refetch } = usePlans();
  if (isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={50} />
      </Skeleton>
    );
  }
  if (isError) {
    return <RetryNotice message="The plans didn’t load from the store." onRetry={refetch} />;
  }
  return (
    <Notice
      icon="time-outline"
      title="Premium is not on sale yet"
      message="Everything else in Lorepike is free to use."
    />
  );
}
