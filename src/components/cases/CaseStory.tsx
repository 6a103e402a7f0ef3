import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from '../common/Text';

export function CaseStory({ story }: { story: string }): ReactElement {
  return (
    <View style={styles.story}>
      {story.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ story: { gap: spacing.md } });
