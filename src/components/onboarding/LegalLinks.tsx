import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { LinkButton } from '../common/LinkButton';
import { Text } from '../common/Text';
import { WrapRow } from '../common/WrapRow';

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Text variant="caption" color="textSecondary" align="center">
        By accepting you agree to our
      </Text>
      <WrapRow style={styles.links}>
        <LinkButton
          label="Terms of Use"
          onPress={() => navigation.navigate('Document', { documentId: 'terms' })}
        />
        <Text variant="small" color="textSecondary">
          {' '}
          and
        </Text>
        <LinkButton
          label="Privacy Policy"
          onPress={() => navigation.navigate('Document', { documentId: 'privacy' })}
        />
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, marginVertical: -spacing.xs },
  links: { justifyContent: 'center', columnGap: spacing.xs },
});
