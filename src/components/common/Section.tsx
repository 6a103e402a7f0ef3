import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Action } from '@/models/action';

import { LinkButton } from './LinkButton';
import { SplitRow } from './SplitRow';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SplitRow>
        <Text role="heading" variant="section">
          {title}
        </Text>
        {action && <LinkButton {...action} subject={title} />}
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
