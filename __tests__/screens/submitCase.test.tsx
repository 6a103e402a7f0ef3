import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import {
  enterText,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  server,
  setUpApp,
  signOut,
} from '../support';
import {
  fillSubmission,
  findPickerMap,
  moveCrosshairNorth,
  sendSubmission,
  startSubmission,
} from '../support/communityActions';
import { createPickerResult, mockPhotoConversion } from '../support/testPhotos';

setUpApp();

beforeEach(() => {
  mockPhotoConversion();
  Paths.document.list().forEach((file) => file.delete());
});

async function renderSignedInApp() {
  return renderApp({ user: await server.createUser() });
}

async function addPhoto() {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(createPickerResult(1));
  await pressButton('Choose photos');
  await screen.findByLabelText('Remove photo 1');
}

describe('Submit Case', () => {
  it('shows each error at its field', async () => {
    await renderSignedInApp();
    await pressButton('Submit a case');

    await pressButton('Send for review');

    expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a category.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 20 characters.')).toBeOnTheScreen();
    expect(screen.getByText('Place the pin on the map.')).toBeOnTheScreen();
  });

  it('shows an error when the pin moves 3 km from the access point', async () => {
    await renderSignedInApp();
    await fillSubmission('The Grassman', 0);
    await pressButton(/^Case pin/);
    await moveCrosshairNorth(3000);

    await pressButton('Set pin');

    expect(await screen.findByText(/must be within 1.2 miles/)).toBeOnTheScreen();
  });

  it('moves the crosshair to a tapped point and zooms in', async () => {
    await renderSignedInApp();
    await startSubmission('The Grassman');
    const map = await findPickerMap();

    map.pressBackground({ lat: 38.85, lng: -82.14 });

    expect(map.getCamera()).toEqual({ lat: 38.85, lng: -82.14, zoom: 15 });
  });

  it('places both points without a map', async () => {
    await renderApp({ user: await server.createUser(), mapboxToken: '' });
    await startSubmission('The Grassman');
    await findPickerMap();
    await pressButton('Type coordinates');
    await enterText('Latitude, longitude', '38.85, -82.14');
    await pressButton('Go there');
    await pressButton('Set access point');

    await sendSubmission();

    expect(await server.runSql('SELECT lat, lng, access_lat, access_lng FROM cases')).toEqual([
      { lat: 38.8445, lng: -82.1371, accessLat: 38.85, accessLng: -82.14 },
    ]);
  });

  it('links the duplicate warning to the other case', async () => {
    await server.createCase({ title: 'The Grassman', story: 'The story that came first.' });
    await renderSignedInApp();
    await fillSubmission('the grassman!');
    await screen.findByText('This may already be listed');

    await pressButton(/The Grassman/);

    expect(await screen.findByText('The story that came first.')).toBeOnTheScreen();
  });

  it('makes one record, as typed, when the reply is lost and the user retries', async () => {
    const device = await renderSignedInApp();
    await fillSubmission('<b>Mill</b> & "Pond" 👻');
    device.failRequests('POST /cases', 'lost_response', 1);
    await pressButton('Send for review');

    await pressButton('Retry');

    await screen.findByText(/^Sent for review/);
    expect(await server.runSql('SELECT title FROM cases')).toEqual([
      { title: '<b>Mill</b> & "Pond" 👻' },
    ]);
  });

  it('tells a user with 5 pending cases before they fill in the form', async () => {
    const user = await server.createUser();
    await server.createCases(Array(5).fill({ authorId: user.id, status: 'pending' }));
    await renderApp({ user });

    await pressButton('Submit a case');

    expect(await screen.findByText('You have 5 cases pending')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  it('starts empty after a case is sent', async () => {
    await renderSignedInApp();
    await fillSubmission('The Grassman');
    await sendSubmission();

    await pressButton('Submit a case');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('photos', () => {
  it('offers Retry on a photo whose upload failed', async () => {
    const device = await renderSignedInApp();
    await fillSubmission('The Grassman');
    await addPhoto();
    device.failRequests('POST /photos', 'server_error', 1);
    await pressButton('Send for review');

    await pressButton('Retry uploading photo 1');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('restores the draft and the new photo when the app ends while the camera is open', async () => {
    const device = await renderSignedInApp();
    await pressButton('Submit a case');
    await enterText('Title', 'The Grassman');
    await addPhoto();
    jest.mocked(ImagePicker.launchCameraAsync).mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Take photo');
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(createPickerResult(1));

    await restartApp(device);

    expect(await screen.findByLabelText('Remove photo 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('The Grassman');
  });

  it('offers Open Settings when the camera permission is refused', async () => {
    jest
      .mocked(ImagePicker.requestCameraPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as never);
    await renderSignedInApp();
    await pressButton('Submit a case');

    await pressButton('Take photo');

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });

  it('deletes the photo files of a sent case', async () => {
    await renderSignedInApp();
    await fillSubmission('The Grassman');
    await addPhoto();

    await sendSubmission();

    expect(Paths.document.list()).toEqual([]);
  });

  it("deletes a draft's photo files on sign-out", async () => {
    await renderSignedInApp();
    await pressButton('Submit a case');
    await addPhoto();
    await pressButton('Close');

    await signOut();

    await waitFor(() => expect(Paths.document.list()).toEqual([]));
  });
});

describe('Your submissions', () => {
  async function openOwnCase(overrides: object) {
    const user = await server.createUser();
    await server.createCase({ title: 'The Grassman', authorId: user.id, ...overrides });
    await renderApp({ user });
    await openTab('Profile');
    await pressButton(/The Grassman/);
  }

  it('resends a rejected case, with the reason in view', async () => {
    await openOwnCase({ status: 'rejected', rejectReason: 'Needs a clearer title.' });
    await pressButton('Fix & resend');
    await enterText('Title', 'The Grassman of Route 7');
    expect(screen.getByText('Needs a clearer title.')).toBeOnTheScreen();

    await pressButton('Resend for review');

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
    expect(screen.getByText('The Grassman of Route 7')).toBeOnTheScreen();
  });

  it('asks before an edit is discarded', async () => {
    await openOwnCase({ status: 'pending' });
    await pressButton('Edit');
    await enterText('Title', 'Changed');
    await pressButton('Close');

    await pressButton('Discard changes');

    expect(await screen.findByText('Pending review')).toBeOnTheScreen();
  });

  it('withdraws a pending case', async () => {
    await openOwnCase({ status: 'pending' });
    await pressButton('Withdraw');

    await pressButton('Withdraw case');

    await screen.findByText('Your submissions');
    await waitFor(() => expect(screen.queryByText('The Grassman')).not.toBeOnTheScreen());
  });
});
