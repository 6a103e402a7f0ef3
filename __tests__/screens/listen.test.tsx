import { act, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { splitUtterances } from '@/services/speech';

import { pressButton, renderApp, returnToForeground, server, setUpApp } from '../support';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000 }));

setUpApp();

const getUtterances = () => jest.mocked(Speech.speak).mock.calls.map(([text]) => text);

function emitSpeechEvent(eventName: 'onStart' | 'onDone' | 'onError') {
  const listener = jest.mocked(Speech.speak).mock.lastCall?.[1]?.[eventName];
  act(listener as () => void);
}

async function startListening(story = 'Two couples saw a winged figure.') {
  const { id } = await server.createCase({ title: 'Mothman', story });
  await renderApp({ initialUrl: `lorepike://cases/${id}` });
  await pressButton('Listen');
  await waitFor(() => expect(Speech.speak).toHaveBeenCalled());
}

it("reads the title and the story in the system's audio session", async () => {
  await startListening();

  expect(Speech.speak).toHaveBeenCalledWith(
    'Mothman.\nTwo couples saw a winged figure.',
    expect.objectContaining({ useApplicationAudioSession: false }),
  );
});

it('reads the whole of a story that exceeds the input limit', async () => {
  const story = 'It had red eyes. '.repeat(290).trim();
  await startListening(story);

  emitSpeechEvent('onDone');

  expect(getUtterances().map((text) => text.length)).toEqual([3987, 951]);
  expect(getUtterances().join('')).toBe(`Mothman.\n${story}`);
});

it('offers Listen again at the end of the story', async () => {
  await startListening();

  emitSpeechEvent('onDone');

  expect(await screen.findByRole('button', { name: 'Listen' })).toBeOnTheScreen();
});

it.each([
  ['presses Stop', () => pressButton('Stop listening')],
  ['goes back', () => pressButton('Back')],
  ['opens another screen', () => pressButton('Save')],
  ['leaves the app', returnToForeground],
])('stops when the user %s', async (_description, performAction) => {
  await startListening();

  await performAction();

  await waitFor(() => expect(Speech.stop).toHaveBeenCalledTimes(1));
});

it('stops an utterance that starts after Stop', async () => {
  await startListening();
  await pressButton('Stop listening');
  await waitFor(() => expect(Speech.stop).toHaveBeenCalledTimes(1));

  emitSpeechEvent('onStart');

  expect(Speech.stop).toHaveBeenCalledTimes(2);
});

it('explains a failure of the speech engine', async () => {
  await startListening();

  emitSpeechEvent('onError');

  expect(await screen.findByText(/Couldn’t read aloud/)).toBeOnTheScreen();
});

it.each([
  ['One. Two three four', ['One. ', 'Two three ', 'four']],
  ['abcdefghijklmno', ['abcdefghijkl', 'mno']],
])('splits "%s" into utterances of at most 12 characters', (text, expectedUtterances) => {
  expect(splitUtterances(text, 12)).toEqual(expectedUtterances);
});
