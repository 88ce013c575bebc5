const JFIF = 0xffe0;
/** A longer JFIF segment holds a thumbnail. */
const JFIF_LENGTH = 16;
const LAST_APPLICATION_SEGMENT = 0xffef;
/** This one says how the colours are coded, so the picture cannot do without it. */
const ADOBE = 0xffee;
const COMMENT = 0xfffe;
const START_OF_SCAN = 0xffda;
const END_OF_IMAGE = 0xffd9;
/** The baseline frame, Huffman tables, quantization tables and restart interval. */
const PIXEL_SEGMENTS = [0xffc0, 0xffc4, 0xffdb, 0xffdd];
/** A real picture has about ten. A file of a million tiny ones would fill our memory. */
const MOST_PIXEL_SEGMENTS = 100;

const isMetadata = (marker: number): boolean =>
  marker === COMMENT || (marker >= JFIF && marker <= LAST_APPLICATION_SEGMENT && marker !== ADOBE);

/** An escaped 0xff, or a restart marker. */
const isPartOfScan = (marker: number): boolean =>
  marker === 0xff00 || (marker >= 0xffd0 && marker <= 0xffd7);

/** Where the picture ends. Undefined if it is cut off, or if another segment follows this scan. */
function endOfPicture(bytes: Buffer, scanStart: number): number | undefined {
  let offset = bytes.indexOf(0xff, scanStart);
  while (offset !== -1 && offset + 2 <= bytes.length) {
    const marker = bytes.readUInt16BE(offset);
    if (!isPartOfScan(marker)) return marker === END_OF_IMAGE ? offset + 2 : undefined;
    offset = bytes.indexOf(0xff, offset + 2);
  }
  return undefined;
}

/**
 * A JPEG's picture, byte for byte, without what could identify a reporter: EXIF, XMP, IPTC, colour
 * profiles, comments, makers' segments and data after the end. Undefined unless it is a baseline
 * JPEG with one scan, which is what Android and iOS encode.
 */
export function withoutMetadata(bytes: Buffer): Buffer | undefined {
  const kept = [bytes.subarray(0, 2)];
  let offset = 2;
  while (offset + 4 <= bytes.length && kept.length <= MOST_PIXEL_SEGMENTS) {
    const marker = bytes.readUInt16BE(offset);
    const length = bytes.readUInt16BE(offset + 2);
    const next = offset + 2 + length;
    if (marker === START_OF_SCAN) {
      const end = endOfPicture(bytes, next);
      return end ? Buffer.concat([...kept, bytes.subarray(offset, end)]) : undefined;
    }
    const isPlainHeader = marker === JFIF && offset === 2 && length === JFIF_LENGTH;
    if (isPlainHeader || PIXEL_SEGMENTS.includes(marker)) kept.push(bytes.subarray(offset, next));
    else if (!isMetadata(marker)) return undefined;
    offset = next;
  }
  return undefined;
}
