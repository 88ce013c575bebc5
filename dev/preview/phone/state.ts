import type { Fix, NoticeNotification, Reminder } from '@townbell/mobile/device/device';
import { createStore, type StoreApi } from 'zustand';
import { STARTING_POSITION } from '../../device/stand-in-phone.ts';
import { PREVIEW_PREFIX } from './storage.ts';

/** Something that the app passed to another app. */
export interface HandedOff {
  how: string;
  what: string;
  at: number;
}

/** The phone's surroundings and settings, and what the app has asked of it. */
export interface PhoneState {
  isInAirplaneMode: boolean;
  losesNextReply: boolean;
  isAppInFront: boolean;
  position: Fix | 'refused' | 'unavailable';
  wasAskedForLocation: boolean;
  allowsCamera: boolean;
  allowsNotifications: boolean;
  wasAskedToNotify: boolean;
  notifications: NoticeNotification[];
  reminders: (Omit<Reminder, 'at'> & { at: number })[];
  /** The latest comes first. */
  handedOff: HandedOff[];
}

export type PhoneStore = StoreApi<PhoneState>;

const NEW_PHONE: PhoneState = {
  isInAirplaneMode: false,
  losesNextReply: false,
  isAppInFront: true,
  position: STARTING_POSITION,
  wasAskedForLocation: false,
  allowsCamera: true,
  allowsNotifications: true,
  wasAskedToNotify: false,
  notifications: [],
  reminders: [],
  handedOff: [],
};

/** A reload stands for opening the app again, so the phone stays as it was. */
export function openPhoneState(phoneNumber: number): PhoneStore {
  const key = `${PREVIEW_PREFIX}${phoneNumber}:phone`;
  const saved = JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<PhoneState>;
  const store = createStore<PhoneState>(() => ({ ...NEW_PHONE, ...saved, isAppInFront: true }));
  store.subscribe((state) => localStorage.setItem(key, JSON.stringify(state)));
  return store;
}
