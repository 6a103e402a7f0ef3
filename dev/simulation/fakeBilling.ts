import { addDays, addMonths, isFuture } from 'date-fns';

import type { Billing, Plan, Subscription } from '@/models/premium';

import type { ConditionsStore, DeviceConditions } from './deviceConditions';

export const SUBSCRIPTION_STATES = ['none', 'active', 'lapsed'] as const;

type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

const PLANS: Plan[] = [
  { id: 'premium_yearly', period: 'year', price: 29.99, priceLabel: '$29.99' },
  { id: 'premium_monthly', period: 'month', price: 4.99, priceLabel: '$4.99' },
];

const PERIOD_MONTH_COUNTS = { month: 1, year: 12 };

export function getSubscriptionState({
  subscriptionExpiresAt,
}: DeviceConditions): SubscriptionState {
  if (subscriptionExpiresAt === null) return 'none';
  return isFuture(subscriptionExpiresAt) ? 'active' : 'lapsed';
}

export function setSubscriptionState(conditions: ConditionsStore, state: SubscriptionState): void {
  const expiry = addDays(Date.now(), state === 'active' ? 30 : -1);
  conditions.setState({ subscriptionExpiresAt: state === 'none' ? null : expiry.toISOString() });
}

/** A store that charges nothing. Only the server's dev and test entries accept its receipts. */
export function createFakeBilling(conditions: ConditionsStore): Billing {
  async function getSubscription(): Promise<Subscription | null> {
    const expiresAt = conditions.getState().subscriptionExpiresAt;
    return expiresAt === null ? null : { receipt: `fake:store-account:${expiresAt}`, expiresAt };
  }

  return {
    getPlans: async () => PLANS,
    purchase: async (planId) => {
      const { purchaseOutcome } = conditions.getState();
      const plan = PLANS.find(({ id }) => id === planId);
      if (!plan || purchaseOutcome === 'failed')
        throw new Error(`Purchase of planId "${planId}" failed`);
      if (purchaseOutcome === 'canceled') return null;
      const expiry = addMonths(Date.now(), PERIOD_MONTH_COUNTS[plan.period]);
      conditions.setState({ subscriptionExpiresAt: expiry.toISOString() });
      return getSubscription();
    },
    restore: getSubscription,
    getStatus: getSubscription,
  };
}
