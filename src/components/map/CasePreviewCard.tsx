import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VERIFICATION_DETAILS } from '@/constants/caseLabels';
import { radii, spacing } from '@/constants/theme';
import { useOpenCase, useOpenDirections } from '@/hooks/cases/useCaseActions';
import { useBackHandler } from '@/hooks/common/useBackHandler';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import { useSaveToggle } from '@/hooks/library/useLibraryActions';
import { useDistanceLabel } from '@/hooks/location/useDistanceLabel';
import type { CaseSummary } from '@/models/case';
import { joinDetails } from '@/utils/format';
import { getAccessPoint } from '@/utils/geo';

import { CaseThumbnail } from '../cases/CaseThumbnail';
import { CategoryLabel } from '../cases/CategoryLabel';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Glass } from '../common/Glass';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WrapRow } from '../common/WrapRow';
import { LibraryBadges } from '../library/LibraryBadges';

interface CasePreviewCardProps {
  caseSummary: CaseSummary;
  onClose: () => void;
}

export function CasePreviewCard({ caseSummary, onClose }: CasePreviewCardProps): ReactElement {
  const openCase = useOpenCase();
  const openDirections = useOpenDirections();
  const isCompact = useIsCompactScreen();
  const distanceLabel = useDistanceLabel(caseSummary);
  const { isSaved, toggleSaved } = useSaveToggle(caseSummary);
  useBackHandler(onClose, useIsFocused());

  const badges = (
    <WrapRow>
      <CategoryLabel category={caseSummary.category} />
      <Badge {...VERIFICATION_DETAILS[caseSummary.verification]} />
      <LibraryBadges caseId={caseSummary.id} />
    </WrapRow>
  );

  return (
    <Glass style={styles.card}>
      <Touchable onPress={() => openCase(caseSummary)} style={styles.summary}>
        <CaseThumbnail caseSummary={caseSummary} size={isCompact ? 52 : 80} />
        <View style={styles.details}>
          <Text
            variant={isCompact ? 'section' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {caseSummary.title}
          </Text>
          <Text variant="small" color="textSecondary" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {joinDetails(caseSummary.locality, distanceLabel)}
          </Text>
          {!isCompact && badges}
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {isCompact && badges}
      <View style={styles.buttons}>
        <Button
          icon="navigate"
          label="Directions"
          onPress={() => openDirections(getAccessPoint(caseSummary), caseSummary.title)}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={isSaved ? 'Saved' : 'Save'}
          onPress={toggleSaved}
          style={styles.button}
        />
      </View>
    </Glass>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.lg,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
  },
  summary: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, gap: 2, marginLeft: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
