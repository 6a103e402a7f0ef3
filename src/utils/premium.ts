import { isAfter } from 'date-fns/isAfter';
import { isFuture } from 'date-fns/isFuture';

import type { User } from '@/models/account';
import type { Plan, Subscription } from '@/models/premium';

const MONTHS_PER_YEAR = 12;

/** Whether the store may be reporting a renewal or a lapse of the user's plan. */
export function hasSubscriptionChanged(user: User, { expiresAt }: Subscription): boolean {
  if (user.premiumExpiresAt === null) return false;
  return isFuture(expiresAt) ? isAfter(expiresAt, user.premiumExpiresAt) : user.isPremium;
}

/** How much less `plan` costs than paying monthly for the same time, rounded down. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (plan.period === 'month' || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (MONTHS_PER_YEAR * monthlyPlan.price)));
}
