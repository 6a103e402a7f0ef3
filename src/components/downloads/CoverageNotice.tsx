import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { TONE_COLORS, type Tone } from '@/constants/tones';
import { useIsOnline } from '@/hooks/common/useIsOnline';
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

/** While online, the cause of an empty map is a slow or failed request, not a missing download. */
const NO_RESPONSE_DETAILS = {
  icon: 'hourglass-outline',
  tone: 'neutral',
  label: 'Cases haven’t loaded yet',
} as const;

/** Tells the user that a list comes from the phone, and how complete it is. */
export function CoverageNotice({ coverage }: { coverage: Coverage }): ReactElement {
  const { icon, tone, message } = COVERAGE_DETAILS[coverage];
  return <Notice icon={icon} tone={tone} message={message} />;
}

export function MapCoverageNotice({ coverage }: { coverage: Coverage }): ReactElement {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { icon, tone, label } =
    isOnline && coverage === 'none' ? NO_RESPONSE_DETAILS : COVERAGE_DETAILS[coverage];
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
