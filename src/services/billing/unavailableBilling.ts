import type { Billing } from '@/models/premium';

/** The `Billing` of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`No store sells planId "${planId}"`)),
  restore: () => Promise.resolve(null),
  getStatus: () => Promise.resolve(null),
};
