import { HttpStatus } from '@nestjs/common';
import { MAX_SCAN_PHOTO_SIDE_PX } from '@sorrel/domain';
import sharp from 'sharp';
import { ApiException } from '../http/apiException.ts';

const MAX_PIXEL_COUNT = 40_000_000;

// The operation cache would keep photos in memory after their scans.
sharp.cache(false);
// Uploads are untrusted, so every other decoder is disabled, notably SVG's.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

function throwInvalidImage(): never {
  throw new ApiException(
    HttpStatus.UNSUPPORTED_MEDIA_TYPE,
    'invalid_image',
    'image must be a complete JPEG, PNG or WebP file',
  );
}

/** Reads only the header, so that a refusal costs no decoding. */
export async function validatePhoto(image: Buffer): Promise<void> {
  if (image.length === 0) {
    throwInvalidImage();
  }
  const { width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiException(
      HttpStatus.PAYLOAD_TOO_LARGE,
      'payload_too_large',
      `image must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} x ${height}`,
    );
  }
}

/** Returns an upright, downscaled JPEG without metadata. */
export function reencodePhoto(image: Buffer): Promise<Buffer> {
  return sharp(image, {
    autoOrient: true,
    failOn: 'truncated',
    limitInputPixels: MAX_PIXEL_COUNT,
  })
    .resize(MAX_SCAN_PHOTO_SIDE_PX, MAX_SCAN_PHOTO_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(throwInvalidImage);
}
