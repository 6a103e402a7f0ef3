import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { getCaseLink } from '@/utils/links';

import { findMap, openTab, pressButton, renderApp, server, setUpApp } from '../support';
import {
  fillSubmission,
  moveCrosshairNorth,
  openQueue,
  postComment,
  reportAsNewUser,
  sendSubmission,
  startSubmission,
} from '../support/communityActions';
import { createPickerResult, mockPhotoConversion } from '../support/testPhotos';

setUpApp();

describe('acceptance check 8: submission flow', () => {
  it('blocks an access point 3 km away', async () => {
    await renderApp({ user: await server.createUser() });
    await startSubmission('The Grassman');

    await moveCrosshairNorth(3000);

    expect(await screen.findByText('Too far: stay within 1.2 mi (2 km)')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set access point' })).toBeDisabled();
  });

  it('sends a case with a photo at 1 km and shows it as Pending', async () => {
    const user = await server.createUser();
    mockPhotoConversion();
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(createPickerResult(1));
    await renderApp({ user });
    await fillSubmission('The Grassman', 1000);
    await pressButton('Choose photos');
    await screen.findByLabelText('Remove photo 1');

    await sendSubmission();

    await openTab('Profile');
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    const [row] = await server.runSql('SELECT photo_ids[1] AS photo_id FROM cases');
    const photo = await fetch(`${server.apiUrl}/photos/${row?.photoId}`, { headers: user.headers });
    expect(photo.headers.get('Content-Type')).toBe('image/jpeg');
  });

  it('puts the case on the map when a moderator approves it', async () => {
    await server.createCase({ title: 'The Grassman', status: 'pending' });
    await renderApp({ user: await server.createUser({ role: 'moderator' }) });
    const map = await findMap();
    await openQueue(/^Submissions, 1/);
    await pressButton(/The Grassman/);
    await pressButton('Approve');

    await pressButton('Approve and publish');

    await waitFor(() => expect(map.getPinTitles()).toEqual(['The Grassman']));
    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });
});

describe('acceptance check 11: comment auto-hide', () => {
  async function createCommentWithTwoReports() {
    const { id } = await server.createCase();
    const comment = await postComment(await server.createUser(), id, 'Just hop the fence.');
    await reportAsNewUser(comment);
    await reportAsNewUser(comment);
    return comment;
  }

  it('hides a comment on its third report', async () => {
    const { caseId } = await createCommentWithTwoReports();
    await renderApp({ user: await server.createUser(), initialUrl: getCaseLink(caseId) });
    await pressButton('Comments, 1');
    await pressButton(/^Options for the comment/);
    await pressButton('Report comment');

    await pressButton('Encourages trespassing');

    expect(await screen.findByText('All quiet so far')).toBeOnTheScreen();
  });

  it('lists the hidden comment in the moderation queue', async () => {
    await reportAsNewUser(await createCommentWithTwoReports());
    await renderApp({ user: await server.createUser({ role: 'moderator' }) });

    await openQueue(/^Reported comments, 1/);

    expect(await screen.findByText('Just hop the fence.')).toBeOnTheScreen();
    expect(screen.getByText('Hidden until reviewed')).toBeOnTheScreen();
  });
});
