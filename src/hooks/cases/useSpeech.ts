import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { startSpeech } from '@/services/speech';

import { useToast } from '../common/useToast';
import { useWakeLock } from '../common/useWakeLock';

interface SpeechControls {
  isSpeaking: boolean;
  speakText: (text: string) => void;
  stopSpeaking: () => void;
}

/** Reads a text aloud until it ends, or the user leaves the screen or the app. */
export function useSpeech(): SpeechControls {
  const { showToast } = useToast();
  const [text, setText] = useState<string>();
  const isSpeaking = text !== undefined;
  const stopSpeaking = useCallback(() => setText(undefined), []);

  useFocusEffect(useCallback(() => stopSpeaking, [stopSpeaking]));
  useWakeLock(isSpeaking);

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
    return () => {
      stopSpeech();
      subscription.remove();
    };
  }, [showToast, stopSpeaking, text]);

  return { isSpeaking, speakText: setText, stopSpeaking };
}
