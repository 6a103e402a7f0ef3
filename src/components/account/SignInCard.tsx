import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { InfoRow } from '../common/InfoRow';
import { SceneArt } from '../common/SceneArt';
import { Text } from '../common/Text';

export function SignInCard(): ReactElement {
  const navigation = useNavigation();
  const isCompact = useIsCompactScreen();
  return (
    <Card>
      <SceneArt
        scene="lake_monster"
        contentPosition={{ top: '40%' }}
        style={[styles.art, { height: isCompact ? 130 : 190 }]}
      />
      <Text role="heading" variant="heading">
        Start your case file
      </Text>
      <InfoRow icon="bookmark" iconColor="haunting" title="Save cases, even with no signal" />
      <InfoRow icon="flag" iconColor="cryptid" title="Mark what you find" />
      <InfoRow icon="car" iconColor="odd_history" title="Plan trips and share stories" />
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({ art: { margin: -spacing.lg, marginBottom: 0 } });
