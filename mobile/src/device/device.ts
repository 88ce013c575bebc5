import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

/** A photo or document in the app's own folder. Only its name is stored, as the folder can move. */
export interface KeptFile {
  name: string;
  type: string;
  /** The name that a picked document had. */
  label?: string;
}

export interface Storage {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  keys: () => Promise<readonly string[]>;
}

/** The photos and documents of drafts and queued items. They are sealed on the phone. */
export interface Files {
  /** Gives the file's content as a `data:` URI. Fails if it is missing or damaged. */
  open: (file: KeptFile) => Promise<string>;
  remove: (name: string) => void;
  names: () => string[];
  /** Removes downloaded photos, shared exports and the pickers' copies. */
  clearCaches: () => Promise<void>;
}

/** The latest photos from our server, sealed, so that a user pays for each only once. */
export interface PhotoCache {
  get: (path: string) => Promise<Uint8Array | undefined>;
  put: (path: string, bytes: Uint8Array) => Promise<void>;
}

/** Each photo comes back kept: a JPEG within 1600 px, with no metadata. None means cancelled. */
export interface Camera {
  take: () => Promise<KeptFile[] | 'refused'>;
  chooseFromGallery: (limit: number) => Promise<KeptFile[]>;
  /** What the camera or gallery gave after Android ended the app that was waiting for it. */
  recover: () => Promise<KeptFile[]>;
}

export type Permission = 'granted' | 'refused' | 'unasked';

export interface Fix {
  lat: number;
  lng: number;
  /** In metres. */
  accuracy: number;
  mocked: boolean;
}

export interface Locator {
  permission: () => Promise<Permission>;
  /** Gives up after some seconds. Unless `quietly`, it may ask the user to turn location on. */
  locate: (options?: { quietly: boolean }) => Promise<Fix | 'refused' | 'unavailable'>;
}

export interface Reminder {
  eventId: string;
  at: Date;
  title: string;
  body: string;
}

/** A notice from the inbox, as the phone's own notifications show it. */
export interface NoticeNotification {
  noticeId: string;
  title: string;
  body: string;
}

export interface Notifier {
  schedule: (eventId: string, at: Date, words: Pick<Reminder, 'title' | 'body'>) => Promise<void>;
  cancel: (eventId: string) => Promise<void>;
  scheduled: () => Promise<Reminder[]>;
  permission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  /** Hears of each tap on a reminder, including the one that started the app. */
  onOpened: (listener: (eventId: string) => void) => () => void;
  /** Shows it now, in the place of any that is showing for the same notice. */
  show: (notification: NoticeNotification) => Promise<void>;
  /** Like `onOpened`, for taps on what `show` showed. */
  onNoticeOpened: (listener: (noticeId: string) => void) => () => void;
  /** Removes every notification of ours that is showing. */
  dismissAll: () => Promise<void>;
}

/** It must end once `deadline` has resolved. */
export type BackgroundWork = (deadline: Promise<void>) => Promise<void>;

export interface Download {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** Ways out of the app. */
export interface Handoff {
  shareText: (message: string) => Promise<void>;
  shareDownload: (download: Download) => Promise<void>;
  copy: (text: string) => Promise<void>;
  /** Shows a web page or a checkout. How it closed says nothing about what happened there. */
  openPage: (url: string) => Promise<void>;
  openDirections: (place: { lat: number; lng: number }) => Promise<void>;
  /** Opens the maps app with a pin on the place. */
  showPlace: (place: { lat: number; lng: number }) => Promise<void>;
  /** Opens the phone's own dialler with the number in it. */
  dial: (phone: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export interface DatePickerProps {
  value: Date;
  mode: 'date' | 'datetime';
  /** With the choice, or with nothing when the user cancelled. */
  onClose: (picked?: Date) => void;
}

export interface ScannerProps {
  /** Called once. Mount the scanner again for another code. */
  onScan: (text: string) => void;
  onRefused: () => void;
}

/** All that the app asks of the phone. Screens reach native modules only through this. */
export interface Device {
  storage: Storage;
  files: Files;
  photoCache: PhotoCache;
  camera: Camera;
  locator: Locator;
  notifier: Notifier;
  handoff: Handoff;
  /** Undefined when the user cancelled. */
  pickDocument: (types: string[]) => Promise<KeptFile | 'tooLarge' | undefined>;
  /** Only a hint: a phone with signal may still have no data. */
  watchSignal: (listener: (hasSignal: boolean) => void) => () => void;
  watchForeground: (listener: (inFront: boolean) => void) => () => void;
  /** Hears of each link that opens the app. The one that started it is heard once. */
  watchLinks: (listener: (url: string) => void) => () => void;
  /** Asks for this to run now and then while the app is closed. The system may never run it. */
  scheduleInBackground: (work: BackgroundWork) => void;
  tapFeedback: () => void;
  hideSplash: () => void;
  /** Opens when mounted, and works in Lagos time. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Keeps the screen on while it is mounted. */
  KeepAwake: ComponentType;
  Scanner: ComponentType<ScannerProps>;
  VideoPlayer: ComponentType<{ url: string }>;
}

export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** How the app reaches its server. */
export interface Network {
  serverUrl: string;
  adapter: AxiosRequestConfig['adapter'];
  /** The adapter's progress events count each byte of an upload twice. */
  countsUploadsTwice?: boolean;
  openSocket: (url: string, accessToken: string) => Socket;
  formWithFile: (
    fields: Record<string, string>,
    file: KeptFile & { uri: string },
  ) => Promise<FormData>;
}
