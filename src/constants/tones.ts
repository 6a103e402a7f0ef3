import type { ColorName } from './theme';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { fill: ColorName; text: ColorName }> = {
  neutral: { fill: 'track', text: 'textSecondary' },
  info: { fill: 'linkFill', text: 'link' },
  success: { fill: 'successFill', text: 'success' },
  warning: { fill: 'warningFill', text: 'warning' },
  error: { fill: 'errorFill', text: 'error' },
};
