import type { ReactElement } from 'react';

import { MAX_TRIP_STOPS } from '@/constants/limits';

import { Card } from '../common/Card';
import { InfoRow, type InfoRowProps } from '../common/InfoRow';

const BENEFITS: InfoRowProps[] = [
  { icon: 'car', iconColor: 'haunting', title: `Unlimited trips of ${MAX_TRIP_STOPS} stops` },
  { icon: 'sparkles', iconColor: 'uap', title: 'Auto-route to cut the miles' },
  { icon: 'dice', iconColor: 'strange_story', title: 'Surprise Me trips in a tap' },
  { icon: 'add-circle', iconColor: 'cryptid', title: 'Add to Trip from any case' },
];

export function PremiumBenefits(): ReactElement {
  return (
    <Card>
      {BENEFITS.map((benefit) => (
        <InfoRow key={benefit.title} {...benefit} />
      ))}
    </Card>
  );
}
