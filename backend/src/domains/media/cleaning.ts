import { formatNumber } from '@townbell/contract/common';
import { MAX_PHOTO_EDGE } from '@townbell/contract/media';
import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';
import { invalid, tooLarge, unsupported } from '../../core/errors.ts';
import { withoutMetadata } from './jpeg.ts';

export interface StoredFile {
  bytes: Buffer;
  contentType: string;
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_MEGAPIXELS = 50;
/** For a picture that cannot be decoded a few rows at a time, or that has 16 bits a channel. */
const MAX_COSTLY_MEGAPIXELS = 6;
const MAX_EDGE = 10_000;
const THUMBNAIL_EDGE = 240;
/** The EXIF orientation of a picture that needs no turning. */
const UPRIGHT = 1;

// Every photo is seen once, so libvips's cache would only hold memory.
sharp.cache(false);

// Decoding takes much memory, and one of the four threads that files and passwords also need.
// The app's own photos are never decoded, so they wait in neither queue.
const shrinkInTurn = pLimit(1);
const thumbnailInTurn = pLimit(1);

function refuseAsDamaged(): never {
  throw invalid({ file: 'This file is damaged or was cut off. Choose it again.' });
}

function mustFitInMemory({ width, height, format, depth, isProgressive }: Metadata): void {
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS)
    throw tooLarge(`A photo can be ${MAX_MEGAPIXELS} megapixels at most.`);
  if (Math.max(width, height) > MAX_EDGE)
    throw tooLarge(`A photo can be ${formatNumber(MAX_EDGE)} pixels long at most.`);
  const isCostly = isProgressive || format === 'webp' || depth !== 'uchar';
  if (isCostly && megapixels > MAX_COSTLY_MEGAPIXELS) {
    throw tooLarge(
      `A progressive, interlaced, 16-bit or WebP photo can be ${MAX_COSTLY_MEGAPIXELS} megapixels at most.`,
    );
  }
}

async function cleanPhoto(bytes: Buffer, contentType: string): Promise<Buffer> {
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  mustFitInMemory(metadata);
  const { width, height, orientation = UPRIGHT } = metadata;
  const fits = Math.max(width, height) <= MAX_PHOTO_EDGE;
  if (fits && orientation === UPRIGHT && contentType === 'image/jpeg') {
    // Encoding it again would blur a sheet's figures, and cost far more time.
    const bare = withoutMetadata(bytes);
    if (bare) return bare;
  }

  return shrinkInTurn(() =>
    sharp(bytes, { autoOrient: true, failOn: 'error' })
      .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .toBuffer()
      .catch(refuseAsDamaged),
  );
}

/** Judges a file by its content. A photo comes back upright, within 1600 px, with no metadata. */
export async function cleanFile(bytes: Buffer, acceptsPdf = false): Promise<StoredFile> {
  const contentType = (await fileTypeFromBuffer(bytes).catch(refuseAsDamaged))?.mime ?? '';
  if (PHOTO_TYPES.includes(contentType))
    return { bytes: await cleanPhoto(bytes, contentType), contentType };
  if (!acceptsPdf || contentType !== 'application/pdf') {
    throw unsupported(`Send a JPEG, PNG or WebP photo${acceptsPdf ? ', or a PDF' : ''}.`);
  }
  if (!bytes.subarray(-1024).includes('%%EOF')) refuseAsDamaged();
  return { bytes, contentType };
}

export const makeThumbnail = (photo: Buffer): Promise<Buffer> =>
  thumbnailInTurn(() =>
    sharp(photo, { failOn: 'none' })
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'outside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 60 })
      .toBuffer()
      .catch(refuseAsDamaged),
  );
