import { screen } from '@testing-library/react-native';

import { getCaseLink } from '@/utils/links';

import { renderApp, server, setUpApp } from '../support';
import { pressButton } from '../support/userActions';

setUpApp();

const PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';

it.each([
  ['approved', false],
  ['pending', true],
] as const)('opens the photo of a case that is %s with hasToken %s', async (status, hasToken) => {
  const user = await server.createUser();
  const { id } = await server.createCase({ status, authorId: user.id, photoIds: [PHOTO_ID] });
  await renderApp({ user, initialUrl: getCaseLink(id) });

  await pressButton('Open photo 1 of 1');

  const photo = await screen.findByLabelText('Photo 1');
  expect(photo.props.source).toEqual([
    { uri: `${server.apiUrl}/photos/${PHOTO_ID}`, headers: hasToken ? user.headers : undefined },
  ]);
});
