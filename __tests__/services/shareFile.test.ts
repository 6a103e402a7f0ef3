import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareFile } from '@/services/shareFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares the new content when a file of that name exists', async () => {
  const file = { name: 'Trip.gpx', mimeType: 'application/gpx+xml' };
  await shareFile({ ...file, content: 'The earlier, longer content' });

  await shareFile({ ...file, content: 'Cañon City' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(await new File(uri).text()).toBe('Cañon City');
  expect(options).toMatchObject({ mimeType: 'application/gpx+xml' });
});
