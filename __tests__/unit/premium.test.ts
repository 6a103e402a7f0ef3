import type { User } from '@/models/account';
import type { Plan } from '@/models/premium';
import { getSavingPercent, hasSubscriptionChanged } from '@/utils/premium';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2098-01-01T00:00:00.000Z';
const LATER = '2099-01-01T00:00:00.000Z';

it.each([
  ['a renewal', { isPremium: true, premiumExpiresAt: FUTURE }, LATER, true],
  [
    'a renewal after the recorded expiry',
    { isPremium: false, premiumExpiresAt: PAST },
    FUTURE,
    true,
  ],
  ['an early lapse', { isPremium: true, premiumExpiresAt: FUTURE }, PAST, true],
  ['an unchanged plan', { isPremium: true, premiumExpiresAt: FUTURE }, FUTURE, false],
  ['a recorded lapse', { isPremium: false, premiumExpiresAt: PAST }, PAST, false],
  ['a user who never had a plan', { isPremium: false, premiumExpiresAt: null }, FUTURE, false],
])(
  'hasSubscriptionChanged for %s (%j, store expiry %s) is %s',
  (_description, user, expiresAt, expected) => {
    expect(hasSubscriptionChanged(user as User, { receipt: 'receipt', expiresAt })).toBe(expected);
  },
);

it('rounds the yearly saving down', () => {
  const monthlyPlan: Plan = { id: 'monthly', period: 'month', price: 4.99, priceLabel: '$4.99' };
  const yearlyPlan: Plan = { id: 'yearly', period: 'year', price: 29.99, priceLabel: '$29.99' };

  expect(getSavingPercent(yearlyPlan, [monthlyPlan, yearlyPlan])).toBe(49);
});
