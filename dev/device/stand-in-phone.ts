import type {
  Camera,
  Device,
  Files,
  Fix,
  Handoff,
  KeptFile,
  Locator,
  Storage,
} from '@townbell/mobile/device/device';
import { createElement } from 'react';
import { later } from './later.ts';
import { Listeners } from './listeners.ts';
import { RecordingNotifier } from './recording-notifier.ts';
import { StandInScheduler } from './stand-in-scheduler.ts';
import { BlankVideo, TypedDatePicker, Viewfinder } from './views.tsx';

/** In Ikeja, Lagos. */
export const STARTING_POSITION: Fix = { lat: 6.6018, lng: 3.3515, accuracy: 12, mocked: false };

export const newFileName = (): string => `file-${Math.random().toString(36).slice(2)}`;

/** A phone whose signal, permissions and surroundings a test decides. */
export class StandInPhone {
  readonly device: Device;
  readonly notifier = new RecordingNotifier();
  readonly scheduler = new StandInScheduler();
  readonly foreground = new Listeners<boolean>();
  /** Tell this the text of a QR code to hold it in front of the camera. */
  readonly codesInView = new Listeners<string>();
  /** Tell this a link to open it while the app is running. */
  readonly links = new Listeners<string>();
  /** Each kept file's URI, by name. */
  readonly kept = new Map<string, string>();
  /** All that was shared, copied or opened outside the app. */
  readonly handedOff: { how: keyof Handoff; what: unknown }[] = [];

  hasSignal = true;
  isCameraAllowed = true;
  position: Awaited<ReturnType<Locator['locate']>> = STARTING_POSITION;
  wasAskedForLocation = false;
  /** The link that starts the app. */
  firstLink: string | undefined;
  /** What the document picker gives next. */
  nextDocument: KeptFile | undefined;
  /** Makes the camera hold on to its photo, as when Android ends the app behind it. */
  endsAppAtCamera = false;

  private readonly signal = new Listeners<boolean>();
  private readonly cachedPhotos = new Map<string, Uint8Array>();
  private hasLostPhoto = false;

  constructor(
    storage: Storage,
    /** Gives a photo's data URI. */
    public makePhoto: () => Promise<string>,
  ) {
    this.device = {
      storage,
      files: this.files(),
      photoCache: {
        get: (path) => later(() => this.cachedPhotos.get(path)),
        put: (path, bytes) => later(() => void this.cachedPhotos.set(path, bytes)),
      },
      camera: this.camera(),
      locator: this.locator(),
      handoff: this.handoff(),
      notifier: this.notifier,
      pickDocument: () => later(() => this.nextDocument),
      watchSignal: this.signal.add,
      watchForeground: this.foreground.add,
      watchLinks: (listener) => this.watchLinks(listener),
      scheduleInBackground: this.scheduler.schedule,
      tapFeedback: () => undefined,
      hideSplash: () => undefined,
      DatePicker: TypedDatePicker,
      KeepAwake: () => null,
      VideoPlayer: BlankVideo,
      Scanner: (props) =>
        createElement(Viewfinder, {
          ...props,
          isAllowed: this.isCameraAllowed,
          codesInView: this.codesInView,
        }),
    };
  }

  setSignal(hasSignal: boolean): void {
    this.hasSignal = hasSignal;
    this.signal.emit(hasSignal);
  }

  keep(uri: string, type: string): KeptFile {
    const name = newFileName();
    this.kept.set(name, uri);
    return { name, type };
  }

  private watchLinks(listener: (url: string) => void): () => void {
    const { firstLink } = this;
    this.firstLink = undefined;
    if (firstLink) void later(() => listener(firstLink));
    return this.links.add(listener);
  }

  private files(): Files {
    return {
      open: ({ name }) =>
        later(() => {
          const uri = this.kept.get(name);
          if (!uri) throw new Error(`There is no file ${name}.`);
          return uri;
        }),
      remove: (name) => this.kept.delete(name),
      names: () => [...this.kept.keys()],
      clearCaches: () => later(() => this.cachedPhotos.clear()),
    };
  }

  private camera(): Camera {
    const onePhoto = async (): Promise<KeptFile[]> => [
      this.keep(await this.makePhoto(), 'image/jpeg'),
    ];
    return {
      chooseFromGallery: onePhoto,
      recover: async () => (this.hasLostPhoto ? onePhoto() : []),
      take: async () => {
        if (!this.isCameraAllowed) return 'refused';
        this.hasLostPhoto = this.endsAppAtCamera;
        return this.hasLostPhoto ? new Promise<never>(() => undefined) : onePhoto();
      },
    };
  }

  private locator(): Locator {
    return {
      permission: () =>
        later(() => {
          if (!this.wasAskedForLocation) return 'unasked';
          return this.position === 'refused' ? 'refused' : 'granted';
        }),
      locate: () => {
        this.wasAskedForLocation = true;
        return later(() => this.position);
      },
    };
  }

  private handoff(): Handoff {
    const record = (how: keyof Handoff) => (what?: unknown) =>
      later(() => void this.handedOff.push({ how, what }));
    return {
      shareText: record('shareText'),
      shareDownload: record('shareDownload'),
      copy: record('copy'),
      openPage: record('openPage'),
      openDirections: record('openDirections'),
      showPlace: record('showPlace'),
      dial: record('dial'),
      openSettings: record('openSettings'),
    };
  }
}
