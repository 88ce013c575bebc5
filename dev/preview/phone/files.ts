import { MAX_FILE_BYTES } from '@townbell/contract/media';
import type { Device, KeptFile } from '@townbell/mobile/device/device';
import { logError } from '@townbell/mobile/device/log';
import { getDocumentAsync } from 'expo-document-picker';
import { newFileName } from '../../device/stand-in-phone.ts';
import { openIndexedDbStore } from './indexed-db.ts';
import type { PhoneStore } from './state.ts';

function drawPhoto(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw.');
  pen.fillStyle = `hsl(${Math.random() * 360} 35% 55%)`;
  pen.fillRect(0, 0, 800, 600);
  Object.assign(pen, { fillStyle: 'white', font: '72px sans-serif', textAlign: 'center' });
  pen.fillText('Sample photo', 400, 320);
  return canvas.toDataURL('image/jpeg');
}

function dataUriOf(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error(`${file.name} is unreadable.`, { cause: reader.error }));
    reader.readAsDataURL(file);
  });
}

/** The parts of the device that make and keep files. A file is stored before the app hears of it. */
export async function openFiles(
  phoneNumber: number,
  state: PhoneStore,
): Promise<Pick<Device, 'files' | 'photoCache' | 'camera' | 'pickDocument'>> {
  const kept = await openIndexedDbStore<string>(`phone-${phoneNumber}-files`);
  const viewed = await openIndexedDbStore<Uint8Array>(`phone-${phoneNumber}-viewed-photos`);
  const names = new Set(await kept.names());

  async function keep(uri: string, type: string): Promise<KeptFile> {
    const name = newFileName();
    await kept.put(name, uri);
    names.add(name);
    return { name, type };
  }
  const onePhoto = async (): Promise<KeptFile[]> => [await keep(drawPhoto(), 'image/jpeg')];

  return {
    files: {
      async open({ name }) {
        const uri = await kept.get(name);
        if (!uri) throw new Error(`There is no file ${name}.`);
        return uri;
      },
      remove(name) {
        names.delete(name);
        kept.remove(name).catch(logError);
      },
      names: () => [...names],
      clearCaches: viewed.clear,
    },
    photoCache: viewed,
    camera: {
      take: async () => (state.getState().allowsCamera ? onePhoto() : 'refused'),
      chooseFromGallery: onePhoto,
      recover: () => Promise.resolve([]),
    },
    async pickDocument(types) {
      const file = (await getDocumentAsync({ type: types })).assets?.[0]?.file;
      if (!file) return undefined;
      if (file.size > MAX_FILE_BYTES) return 'tooLarge';
      return { ...(await keep(await dataUriOf(file), file.type)), label: file.name };
    },
  };
}
