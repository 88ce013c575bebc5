import './fake-storage.ts';
import { render, waitFor } from '@testing-library/react-native';
import { Scanner } from '@townbell/mobile/device/Scanner.tsx';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import encodeQR from 'qr';
import { disk, File, Paths } from './fake-file-system.ts';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: class extends require('react').Component {
    takePictureAsync = async () => ({ release: jest.fn() });
    componentDidMount() {
      this.props.onCameraReady();
    }
    render() {
      return null;
    }
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const { sharp } = globalThis.outside;
const aWall = () => sharp({ create: { width: 320, height: 426, channels: 3, background: 'grey' } });

/** A code held at an angle, a third as wide as the view, and a little out of focus. */
async function aFrameOf(text) {
  const code = await sharp(Buffer.from(encodeQR(text, 'gif', { scale: 5 })))
    .png()
    .toBuffer();
  const input = await sharp(code).rotate(17, { background: 'grey' }).blur(0.8).toBuffer();
  return aWall().composite([{ input }]).jpeg({ quality: 70 }).toBuffer();
}

/** Shows the camera each frame in turn, and gives the calls to `onScan` once there is one. */
async function scan(...frames) {
  async function saveAsync() {
    const file = new File(Paths.cache, 'frame.jpg');
    file.write(frames.shift());
    return file;
  }
  const context = {
    resize: () => context,
    renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const onScan = jest.fn();
  render(<Scanner onScan={onScan} onRefused={jest.fn()} />);
  await waitFor(() => expect(onScan).toHaveBeenCalled(), { timeout: 20_000 });
  return onScan.mock.calls;
}

test('the scanner keeps looking until a code comes into view', async () => {
  expect(await scan(await aWall().jpeg().toBuffer(), await aFrameOf('ABC234'))).toEqual([
    ['ABC234'],
  ]);
});

test('no frame is left on disk', async () => {
  await scan(await aFrameOf('ABC234'));

  expect(disk.size).toBe(0);
});

test('the scanner reports a refused camera', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const onRefused = jest.fn();

  render(<Scanner onScan={jest.fn()} onRefused={onRefused} />);

  await waitFor(() => expect(onRefused).toHaveBeenCalled());
});
