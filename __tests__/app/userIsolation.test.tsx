import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import type { Position } from '@/models/geo';
import { getCaseLink } from '@/utils/links';

import {
  expectCaseTitles,
  findMap,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  returnToForeground,
  server,
  setUpApp,
  signIn,
  signOut,
  TEST_POINT,
} from '../support';
import { fillSubmission } from '../support/communityActions';
import { createPickerResult, mockPhotoConversion } from '../support/testPhotos';
import { startSession, startSignedInRuntime } from '../support/testRuntime';

setUpApp();

describe('after sign-out', () => {
  it("removes the user's saved cases from the offline map", async () => {
    const { id } = await server.createCase({ title: 'Mothman' });
    const user = await server.createUser();
    await server.createClient(user).POST('/saves', { body: { caseId: id } });
    const device = await renderApp({ user });
    await openTab('Saved');
    await expectCaseTitles(['Mothman']);
    device.setConditions({ network: 'offline' });
    await restartApp(device);
    const map = await findMap();
    await waitFor(() => expect(map.getPinTitles()).toEqual(['Mothman']));

    await signOut();

    await openTab('Map');
    const signedOutMap = await findMap();
    await screen.findByText('This area isn’t downloaded');
    expect(signedOutMap.getPinTitles()).toEqual([]);
  });

  it('queues no Found for a position that arrives late', async () => {
    const { id } = await server.createCase();
    const device = await renderApp({
      user: await server.createUser(),
      initialUrl: getCaseLink(id),
    });
    let resolvePosition: (position: Position) => void;
    jest
      .spyOn(device.dependencies.location, 'getCurrentPosition')
      .mockReturnValue(new Promise((resolve) => (resolvePosition = resolve)));
    await pressButton('Mark Found');
    await pressButton('Back');
    await signOut();

    await act(async () =>
      resolvePosition({ ...TEST_POINT, accuracyM: 5, timestampMs: Date.now() }),
    );

    expect(device.dependencies.storage.getAllKeys()).toEqual(['preferences']);
  });

  it('deletes the shared files', async () => {
    const { device, runtime } = await startSignedInRuntime();

    await runtime.sessionManager.endSession();

    expect(device.dependencies.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('leaves no photo that arrived after its form had closed', async () => {
    mockPhotoConversion();
    let resolvePicker: (result: ImagePickerResult) => void;
    jest
      .mocked(launchImageLibraryAsync)
      .mockReturnValueOnce(new Promise((resolve) => (resolvePicker = resolve)));
    await renderApp({ user: await server.createUser() });
    await pressButton('Submit a case');
    await pressButton('Choose photos');
    await pressButton('Close');
    await act(async () => resolvePicker(createPickerResult(1)));

    await signOut();

    expect(Paths.document.list()).toHaveLength(0);
  });

  it('offers no Retry for a request that fails late', async () => {
    const { runtime } = await startSignedInRuntime();
    const mutation = runtime.queryClient.getMutationCache().build(runtime.queryClient, {
      mutationFn: () =>
        runtime.sessionManager.endSession().then(() => Promise.reject(new Error('Timeout'))),
    });

    await expect(mutation.execute(undefined)).rejects.toThrow('Timeout');

    expect(runtime.stores.toast.getState().toast).toBeNull();
  });
});

describe('when another user signs in over an expired token', () => {
  it("closes the first user's case form without sending it", async () => {
    const device = await renderApp({ user: await server.createUser() });
    await fillSubmission('The Grassman');
    await server.runSql('DELETE FROM sessions');
    await returnToForeground();
    await waitFor(() => expect(device.getStoredText()).toContain('"isExpired":true'));
    await pressButton('Send for review');

    await signIn((await server.createUser()).email);

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
    expect(device.requests).not.toContain('POST /cases');
  });

  it("does not send the first user's queued trip request", async () => {
    const { device, runtime } = await startSignedInRuntime();
    const releaseResponse = device.delayNextResponse('GET /trips');
    const tasks = Promise.allSettled([
      runtime.tripManager.refreshTrips(),
      runtime.tripManager.createTrip({ id: randomUUID(), name: 'Monsters', stopIds: [] }),
    ]);
    startSession(runtime, await server.createUser());

    releaseResponse();

    await tasks;
    expect(device.requests).toEqual(['GET /trips']);
  });
});
