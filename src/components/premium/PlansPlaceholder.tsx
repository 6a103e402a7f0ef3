import type { ReactElement } from 'react';

import { usePlans } from '@/hooks/premium/useCheckout';

import { Notice } from '../common/Notice';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** Stands in for the plans while they load, after a failure, and when none is on sale. */
export function PlansPlaceholder(): ReactElement {
  const { isPending, isError, refetch } = usePlans();
  if (isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={100} />
      </Skeleton>
    );
  }
  if (isError) {
    return (
      <Notice
        tone="error"
        icon="alert-circle"
        message="The plans didn’t load from the store."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  }
  return (
    <Notice
      icon="time-outline"
      title="Premium is not on sale yet"
      message="Everything else in Lorepike is free to use."
    />
  );
}
