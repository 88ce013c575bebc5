import type { Camera, KeptFile } from '../../device/device';
import { tell } from '../ui/toast';

/** Opens the camera, or the gallery when the camera is refused. */
export async function takePhoto(camera: Camera, limit: number): Promise<KeptFile[]> {
  const taken = await camera.take();
  if (taken !== 'refused') return taken;
  tell('The camera is not available, so choose from your gallery.');
  return camera.chooseFromGallery(limit);
}
