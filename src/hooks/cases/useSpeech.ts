import { useFocusEffect } from '@react-navigation/native';
import { noop } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { startSpeech } from '@/services/speech';

import { useToast } from '../common/useToast';

const KEEP_AWAKE_TAG = 'speech';

interface SpeechControls {
  isSpeaking: boolean;
  speakText: (text: string) => void;
  stopSpeaking: () => void;
}

/** Reads a text aloud until it ends, or the user leaves the screen or the app. */
export function useSpeech(): SpeechControls {
  const { showToast } = useToast();
  const [text, setText] = useState<string>();
  const stopSpeaking = useCallback(() => setText(undefined), []);

  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));

  useEffect(() => {
    if (text === undefined) return;
    const stopSpeech = startSpeech(text, {
      onEnd: stopSpeaking,
      onError: () => {
        stopSpeaking();
        showToast({ message: 'Couldn’t read aloud. Check your phone’s text-to-speech settings.' });
      },
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') stopSpeaking();
    });
    // Auto-lock would end the reading. It still works where the wake lock is refused.
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(noop);
    return () => {
      stopSpeech();
      subscription.remove();
      deactivateKeepAwake(KEEP_AWAKE_TAG).catch(noop);
    };
  }, [showToast, stopSpeaking, text]);

  return { isSpeaking: text !== undefined, speakText: setText, stopSpeaking };
}
