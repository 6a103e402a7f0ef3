import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteSharedFiles, shareFile } from '@/services/sharedFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const GPX_FILE = { name: 'Trip.gpx', mimeType: 'application/gpx+xml', content: '<gpx/>' };

it('shares the new content when a file of that name exists', async () => {
  await shareFile({ ...GPX_FILE, content: 'The earlier, longer content' });

  await shareFile({ ...GPX_FILE, content: 'Cañon City' });

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(await new File(uri).text()).toBe('Cañon City');
  expect(options).toMatchObject({ mimeType: 'application/gpx+xml' });
});

it('deletes a file that was shared', async () => {
  await shareFile(GPX_FILE);

  deleteSharedFiles();

  const [uri] = jest.mocked(shareAsync).mock.calls[0];
  expect(new File(uri).exists).toBe(false);
});

it('does not throw when there is no shared file to delete', () => {
  deleteSharedFiles();

  expect(deleteSharedFiles).not.toThrow();
});
