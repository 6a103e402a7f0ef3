import type { AccessType, Verification } from '@/models/case';
import type { IconName } from '@/models/icon';

import type { Tone } from './tones';

export const ACCESS_TYPE_DETAILS: Record<AccessType, { label: string; icon: IconName }> = {
  any_time: { label: 'Open any time', icon: 'moon' },
  daylight: { label: 'Daylight only', icon: 'sunny' },
  opening_hours: { label: 'Opening hours', icon: 'time' },
  ticketed: { label: 'Ticket needed', icon: 'ticket' },
};

export const VERIFICATION_DETAILS: Record<Verification, { label: string; tone: Tone }> = {
  unverified: { label: 'Legend/unverified', tone: 'warning' },
  documented: { label: 'Documented', tone: 'info' },
};
