import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';
import { useSpeech } from '@/hooks/cases/useSpeech';
import type { Case } from '@/models/case';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function ListenButton({ fullCase }: { fullCase: Case }): ReactElement {
  const { isSpeaking, speakText, stopSpeaking } = useSpeech();
  return (
    <Touchable
      aria-label={isSpeaking ? 'Stop listening' : 'Listen'}
      onPress={isSpeaking ? stopSpeaking : () => speakText(`${fullCase.title}.\n${fullCase.story}`)}
      style={styles.target}
    >
      <Icon name={isSpeaking ? 'stop-circle' : 'headset-outline'} size={19} color="link" />
      <Text variant="label" color="link">
        {isSpeaking ? 'Stop' : 'Listen'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -spacing.sm,
  },
});
