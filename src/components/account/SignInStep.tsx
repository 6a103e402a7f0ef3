import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/common/useIsCompactScreen';
import type { CoverScene } from '@/models/case';

import { SceneArt } from '../common/SceneArt';
import { ScrollBody } from '../common/ScrollBody';
import { Text } from '../common/Text';

interface SignInStepProps extends PropsWithChildren {
  scene: CoverScene;
  title: string;
  description: string;
  footer: ReactNode;
}

export function SignInStep({
  scene,
  title,
  description,
  footer,
  children,
}: SignInStepProps): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <ScrollBody footer={footer}>
      <View style={styles.intro}>
        {!isCompact && <SceneArt scene={scene} style={styles.art} />}
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {description}
        </Text>
      </View>
      {children}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm },
  art: { alignSelf: 'center', width: 88, height: 88, borderRadius: radii.panel },
});
