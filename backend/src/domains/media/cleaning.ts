import { MAX_PHOTO_EDGE } from '@townbell/contract/media';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { invalid, tooLarge, unsupported } from '../../core/errors.ts';

export interface StoredFile {
  bytes: Buffer;
  contentType: string;
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_MEGAPIXELS = 50;
const THUMBNAIL_EDGE = 240;

// Every photo is seen once, so libvips's cache would only hold memory.
sharp.cache(false);

const JFIF = 0xffe0;
const JFIF_LENGTH = 16;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
/** The JPEG segments that describe pixels: JFIF, baseline frame, tables and restart interval. */
const PIXEL_SEGMENTS = [JFIF, 0xffc0, 0xffc4, 0xffdb, 0xffdd];

/**
 * True for a whole JPEG that holds a picture and nothing else. Sharp does not report comments,
 * makers' segments or data after the picture, and any of them could identify a reporter.
 */
function isBareJpeg(bytes: Buffer): boolean {
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    const segment = bytes.readUInt16BE(offset);
    if (segment === START_OF_SCAN) return bytes.indexOf(END_OF_IMAGE, offset) === bytes.length - 2;
    if (!PIXEL_SEGMENTS.includes(segment)) return false;
    const length = bytes.readUInt16BE(offset + 2);
    if (segment === JFIF && (offset > 2 || length !== JFIF_LENGTH)) return false;
    offset += 2 + length;
  }
  return false;
}

function refuseAsDamaged(): never {
  throw invalid({ file: 'This file is damaged or was cut off. Choose it again.' });
}

async function cleanPhoto(bytes: Buffer, contentType: string): Promise<Buffer> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw tooLarge(`A photo can be ${MAX_MEGAPIXELS} megapixels at most.`);
  const fits = Math.max(width, height) <= MAX_PHOTO_EDGE;
  if (fits && contentType === 'image/jpeg' && isBareJpeg(bytes)) return bytes;

  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer()
    .catch(refuseAsDamaged);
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
  sharp(photo, { failOn: 'none' })
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'outside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 60 })
    .toBuffer()
    .catch(refuseAsDamaged);
