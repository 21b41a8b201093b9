import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createImage,
  getRemainingScanCount,
  postScan,
  runScan,
  waitForScan,
} from '../../test/scans.ts';
import { startTestServer } from '../../test/testServer.ts';

const recognizeMeal = vi.fn(async () => []);
const server = await startTestServer({ mealRecognizer: { recognizeMeal } });
let user;

beforeEach(async () => {
  user = await server.createUser();
});

async function getRecognizedMetadata(image) {
  await runScan(user, await image.toBuffer());
  return sharp(recognizeMeal.mock.lastCall[0].jpeg).metadata();
}

async function createTruncatedJpeg() {
  const jpeg = await createImage(800, 600).jpeg().toBuffer();
  return jpeg.subarray(0, jpeg.length / 2);
}

describe('the recognizer', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'receives a %s upload as a JPEG',
    async format => {
      const metadata = await getRecognizedMetadata(
        createImage().toFormat(format),
      );

      expect(metadata.format).toBe('jpeg');
    },
  );

  it('receives no EXIF data', async () => {
    const image = createImage()
      .jpeg()
      .withExif({ IFD3: { GPSLatitude: '52/1 31/1 0/1' } });

    expect((await getRecognizedMetadata(image)).exif).toBeUndefined();
  });

  it('receives a rotated photo upright', async () => {
    const image = createImage(64, 48).jpeg().withMetadata({ orientation: 6 });

    expect(await getRecognizedMetadata(image)).toMatchObject({
      width: 48,
      height: 64,
    });
  });

  it('receives at most 1024 pixels a side', async () => {
    expect(
      await getRecognizedMetadata(createImage(2000, 1500).jpeg()),
    ).toMatchObject({ width: 1024, height: 768 });
  });

  it('receives the trimmed hint', async () => {
    const response = await postScan(user).field('hint', ' with crème fraîche ');
    await waitForScan(user, response.body.id);

    expect(recognizeMeal.mock.lastCall[0].hint).toBe('with crème fraîche');
  });
});

describe('an invalid upload', () => {
  it.each([
    ['text', 'not an image'],
    ['an empty file', ''],
    [
      'an SVG',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
  ])('gets 415 for %s', async (_description, content) => {
    const response = await postScan(user, Buffer.from(content));

    expect(response.body).toMatchObject({
      statusCode: 415,
      code: 'invalid_image',
    });
  });

  it('gets 415 for a truncated JPEG', async () => {
    expect((await postScan(user, await createTruncatedJpeg())).status).toBe(
      415,
    );
  });

  it('gets 413 above 10 MB', async () => {
    expect((await postScan(user, Buffer.alloc(10_000_001))).status).toBe(413);
  });

  it('gets 413 above 40 megapixels', async () => {
    const image = await createImage(8000, 5001).jpeg().toBuffer();

    expect((await postScan(user, image)).status).toBe(413);
  });

  it('gets 400 without an image', async () => {
    expect((await user.api.post('/scans').field('hint', 'soup')).status).toBe(
      400,
    );
  });

  it('gets 400 for a hint above 200 characters', async () => {
    expect((await postScan(user).field('hint', 'a'.repeat(201))).status).toBe(
      400,
    );
  });

  it('uses no quota', async () => {
    await postScan(user, await createTruncatedJpeg());

    expect(await getRemainingScanCount(user)).toBe(3);
  });
});
