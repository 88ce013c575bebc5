import type { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { decodeQRBatch } from 'qr/decode.js';
import { saveAsJpeg } from './jpeg';

/** Enough for a check-in code a quarter as wide as the view. Decoding time grows with the area. */
const FRAME_WIDTH = 320;
const FRAME_QUALITY = 0.7;
/** The default of 16 ms would leave a cheap phone no time for a second try at a blurred code. */
const SEARCH_MS = 300;

async function takeFrame(camera: CameraView): Promise<Uint8Array> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const shrunk = ImageManipulator.manipulate(picture).resize({ width: FRAME_WIDTH });
  const file = new File(await saveAsJpeg(shrunk, FRAME_QUALITY).finally(() => picture.release()));
  return file.bytes().finally(() => file.delete());
}

/**
 * The text of the QR code in view, if there is one. The camera's own reader is not used, since on
 * Android it is Google's ML Kit, which reports on its use.
 */
export async function readCodeInView(camera: CameraView): Promise<string | undefined> {
  const frame = decode(await takeFrame(camera), { useTArray: true });
  const [results = []] = await decodeQRBatch([frame], { maxSize: frame, timeLimit: SEARCH_MS });
  return results.find((result) => typeof result === 'string');
}
