import { readdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createTestImage, postPhoto } from '../support/community.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

vi.mock('node:fs/promises', { spy: true });

const { api, db, dependencies } = await setUpTestServer({ settings: { LOG_LEVEL: 'silent' } });

const fileSystem = await vi.importActual<{ writeFile: typeof writeFile }>('node:fs/promises');
const JPEG = await createTestImage(400, 300).jpeg().toBuffer();

async function uploadAndDownload(content: Buffer, pathSuffix = '') {
  const user = await createTestUser(db);
  const upload = await postPhoto(api, user, content);
  const download = await api.get(upload.body.url + pathSuffix).set(user.headers);
  return sharp(download.body);
}

function listPhotoFiles() {
  return readdir(dependencies.config.PHOTO_DIRECTORY);
}

describe('POST /photos', () => {
  it('stores a 400 x 300 JPEG with orientation 6 upright at 300 x 400', async () => {
    const content = await sharp(JPEG).withMetadata({ orientation: 6 }).toBuffer();

    const image = await uploadAndDownload(content);

    const { width, height, orientation } = await image.metadata();
    expect([width, height, orientation]).toEqual([300, 400, undefined]);
  });

  it('removes GPS tags', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '38/1 50/1 40/1' };
    const content = await sharp(JPEG).withExif({ IFD3: gpsTags }).toBuffer();

    const image = await uploadAndDownload(content);

    expect(await image.metadata()).not.toHaveProperty('exif');
  });

  it.each([
    ['', 2048],
    ['/thumbnail', 480],
  ])('scales the file at url + "%s" to %i px', async (pathSuffix, expectedWidth) => {
    const content = await createTestImage(3000, 1000).jpeg().toBuffer();

    const image = await uploadAndDownload(content, pathSuffix);

    expect((await image.metadata()).width).toBe(expectedWidth);
  });

  it('fills the transparent area of a PNG with white', async () => {
    const content = await createTestImage(1, 1).ensureAlpha(0).png().toBuffer();

    const image = await uploadAndDownload(content);

    expect([...(await image.raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it.each([
    ['text', 'invalid_photo', () => Buffer.from('not an image')],
    ['an empty file', 'invalid_photo', () => Buffer.alloc(0)],
    ['a truncated JPEG', 'invalid_photo', () => JPEG.subarray(0, JPEG.length / 2)],
    ['an SVG', 'invalid_photo', () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['a HEIF image', 'invalid_photo', () => createTestImage().avif().toBuffer()],
    ['over 15 MB', 'photo_too_large', () => Buffer.concat([JPEG], 15_000_001)],
    [
      'over 50 megapixels',
      'photo_too_large',
      () => createTestImage(10_000, 5001).jpeg().toBuffer(),
    ],
  ])('refuses %s with %s and leaves no file', async (_name, expectedCode, createContent) => {
    const user = await createTestUser(db);

    const response = await postPhoto(api, user, await createContent());

    expect(response.body.code).toBe(expectedCode);
    expect(await listPhotoFiles()).toEqual([]);
  });

  it('names the field when the body has no file', async () => {
    const user = await createTestUser(db);

    const response = await api.post('/photos').set(user.headers).send({});

    expect(response.body).toMatchObject({
      status: 400,
      detail: 'The multipart file field photo is missing',
    });
  });

  it.each(['ENOSPC', 'EROFS'])(
    'leaves no file or row when the second write fails with %s',
    async (code) => {
      vi.mocked(writeFile)
        .mockImplementationOnce(fileSystem.writeFile)
        .mockRejectedValueOnce({ code });

      const response = await postPhoto(api, await createTestUser(db), JPEG);

      expect(response.body).toMatchObject({
        status: 503,
        code: 'photo_storage_unavailable',
        detail: `Cannot write to PHOTO_DIRECTORY: ${code}`,
      });
      expect(await listPhotoFiles()).toEqual([]);
      expect(await db.selectFrom('photos').selectAll().execute()).toEqual([]);
    },
  );

  it('leaves no file when the account is deleted during the write', async () => {
    const user = await createTestUser(db);
    vi.mocked(writeFile).mockImplementationOnce(async (...args) => {
      await api.delete('/me').set(user.headers);
      await fileSystem.writeFile(...args);
    });

    const response = await postPhoto(api, user, JPEG);

    expect(response.status).toBe(401);
    expect(await listPhotoFiles()).toEqual([]);
  });
});
