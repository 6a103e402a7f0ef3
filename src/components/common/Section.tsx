import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Action } from '@/models/action';

import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <LinkButton {...action} subject={title} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  title: { flex: 1 },
});
