import { screen } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import { pressButton, renderApp, server, setUpApp } from '../support';

setUpApp();

const PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';

async function openPhoto(status: 'approved' | 'pending') {
  const user = await server.createUser();
  const { id } = await server.createCase({ status, authorId: user.id, photoIds: [PHOTO_ID] });
  await renderApp({ user, initialUrl: getCaseLink(id) });
  await pressButton('Open photo 1 of 1');
  return { user, photo: await screen.findByLabelText('Photo 1') };
}

it.each([
  ['approved', false],
  ['pending', true],
] as const)('opens the photo of a case that is %s with hasToken %s', async (status, hasToken) => {
  const { user, photo } = await openPhoto(status);

  expect(photo.props.source).toEqual([
    { uri: `${server.apiUrl}/photos/${PHOTO_ID}`, headers: hasToken ? user.headers : undefined },
  ]);
});

it('keeps the photo of a pending case out of the image caches', async () => {
  const { photo } = await openPhoto('pending');

  expect(photo).toHaveProp('cachePolicy', 'none');
});
