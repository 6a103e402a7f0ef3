import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { TONE_COLORS, type Tone } from '@/constants/tones';
import type { Coverage } from '@/models/download';
import type { IconName } from '@/models/icon';

import { Glass } from '../common/Glass';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';

interface CoverageDetails {
  icon: IconName;
  tone: Tone;
  label: string;
  message: string;
}

export const COVERAGE_DETAILS: Record<Coverage, CoverageDetails> = {
  full: {
    icon: 'checkmark-circle',
    tone: 'success',
    label: 'Showing your download',
    message: 'Showing your download.',
  },
  partial: {
    icon: 'contrast',
    tone: 'info',
    label: 'Only partly downloaded',
    message: 'Only partly downloaded, so cases may be missing.',
  },
  none: {
    icon: 'cloud-offline-outline',
    tone: 'neutral',
    label: 'This area isn’t downloaded',
    message: 'This area isn’t downloaded, so most of its cases need a connection.',
  },
};

/** Tells the user that a list comes from the phone, and how complete it is. */
export function CoverageNotice({ coverage }: { coverage: Coverage }): ReactElement {
  const { icon, tone, message } = COVERAGE_DETAILS[coverage];
  return <Notice icon={icon} tone={tone} message={message} />;
}

export function MapCoverageNotice({ coverage }: { coverage: Coverage }): ReactElement {
  const insets = useSafeAreaInsets();
  const { icon, tone, label } = COVERAGE_DETAILS[coverage];
  return (
    <Glass aria-live="polite" style={[styles.pill, { top: insets.top + spacing.sm }]}>
      <Icon name={icon} size={17} color={TONE_COLORS[tone].text} />
      <Text variant="smallLabel" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Glass>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.panel,
    pointerEvents: 'none',
  },
});
