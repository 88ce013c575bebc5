import { MAX_FILE_MEGABYTES } from '@townbell/contract/media';
import type { Camera, Device, KeptFile } from '../../device/device';
import { toast } from '../ui/toast';

/** Opens the camera, or the gallery when the camera is refused. */
export async function takePhoto(camera: Camera, limit: number): Promise<KeptFile[]> {
  const taken = await camera.take();
  if (taken !== 'refused') return taken;
  toast('The camera is not available, so choose from your gallery.');
  return camera.chooseFromGallery(limit);
}

export async function chooseDocument({ pickDocument }: Device, type: string): Promise<KeptFile[]> {
  const picked = await pickDocument([type]);
  if (picked === 'tooLarge') toast(`Choose a file of ${MAX_FILE_MEGABYTES} MB or less.`);
  return typeof picked === 'object' ? [picked] : [];
}
