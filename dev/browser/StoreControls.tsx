import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PURCHASE_OUTCOMES } from '../simulation/deviceConditions';
import {
  getSubscriptionState,
  setSubscriptionState,
  SUBSCRIPTION_STATES,
} from '../simulation/fakeBilling';
import { previewConditions } from './previewConditions';
import { RadioGroup } from './RadioGroup';

export function StoreControls(): ReactElement {
  const conditions = useStore(previewConditions);
  return (
    <>
      <RadioGroup
        label="Store plan"
        options={SUBSCRIPTION_STATES}
        value={getSubscriptionState(conditions)}
        onChange={(state) => setSubscriptionState(previewConditions, state)}
      />
      <RadioGroup
        label="Next purchase"
        options={PURCHASE_OUTCOMES}
        value={conditions.purchaseOutcome}
        onChange={(purchaseOutcome) => previewConditions.setState({ purchaseOutcome })}
      />
    </>
  );
}
