import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

const VOICE_OPTIONS: Speech.SpeechOptions = {
  // Android passes this to `Locale(language)`, which does not parse a region.
  language: Platform.OS === 'android' ? 'en' : 'en-US',
  // On iOS the silent switch mutes the app's audio session. The system's own also ducks music.
  useApplicationAudioSession: false,
};

interface SpeechListeners {
  onEnd: () => void;
  onError: () => void;
}

/** Splits after a sentence where possible, otherwise after a word. */
export function splitUtterances(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return [text];
  const head = text.slice(0, maxLength);
  const [utterance] = /^.*[.!?]\s/s.exec(head) ?? /^.*\s/s.exec(head) ?? [head];
  return [utterance, ...splitUtterances(text.slice(utterance.length), maxLength)];
}

/** Reads `text` aloud. Returns the function that stops it, after which no listener is called. */
export function startSpeech(text: string, { onEnd, onError }: SpeechListeners): () => void {
  // Android rejects an utterance longer than 4,000 characters, and a story can have 5,000.
  const utterances = splitUtterances(text, Speech.maxSpeechInputLength);
  let isActive = true;

  function speakNextUtterance(): void {
    const utterance = utterances.shift();
    if (utterance === undefined) return onEnd();
    Speech.speak(utterance, {
      ...VOICE_OPTIONS,
      // On Android, `stop` misses an utterance that is waiting for the engine to initialize.
      onStart: () => {
        if (!isActive) void Speech.stop();
      },
      onDone: () => callIfActive(speakNextUtterance),
      onStopped: () => callIfActive(onEnd),
      onError: () => callIfActive(onError),
    });
  }

  function callIfActive(listener: () => void): void {
    if (isActive) listener();
  }

  speakNextUtterance();
  return () => {
    isActive = false;
    void Speech.stop();
  };
}
