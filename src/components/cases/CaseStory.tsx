import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Case } from '@/models/case';

import { SplitRow } from '../common/SplitRow';
import { Text } from '../common/Text';
import { ListenButton } from './ListenButton';

export function CaseStory({ fullCase }: { fullCase: Case }): ReactElement {
  return (
    <View style={styles.story}>
      <SplitRow>
        <Text role="heading" variant="heading">
          The story
        </Text>
        <ListenButton fullCase={fullCase} />
      </SplitRow>
      {fullCase.story.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ story: { gap: spacing.md, marginTop: spacing.sm } });
