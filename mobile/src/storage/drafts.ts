import { z } from 'zod';
import type { Camera, KeptFile, Storage } from '../device/device';
import { logError } from '../device/log';
import { JsonStore } from './json-store';

export const DRAFTS_PREFIX = 'draft:';

export const StoredDraft = z.record(z.string(), z.unknown());
type Values = z.infer<typeof StoredDraft>;

const isKeptFile = (value: object): value is KeptFile => 'name' in value && 'type' in value;

/** The photos and documents among a form's values, however deep their fields are. */
export function filesIn(values: unknown): KeptFile[] {
  if (typeof values !== 'object' || values === null) return [];
  const nested = Object.values(values).flatMap(filesIn);
  return isKeptFile(values) ? [values, ...nested] : nested;
}

/** A screen and its parameters: enough to open a form again. */
export interface FormAddress {
  name: string;
  params?: object;
}

/** The photo field that is waiting for the camera. */
interface CameraTrip {
  form: FormAddress;
  field: string;
  photos: KeptFile[];
  /** How many more the field takes. */
  room: number;
}

const StoredTrip = z.object({ form: z.object({ name: z.string() }), photos: z.array(z.unknown()) });

const keyOf = ({ name, params = {} }: FormAddress): string => `${name}${JSON.stringify(params)}`;

/** What one user has typed and not yet sent. Read from memory, and saved as it changes. */
export class Drafts {
  /** Settles once chosen photos are in their form. Shrinking them takes seconds on a cheap phone. */
  photosAdded: Promise<unknown> = Promise.resolve();
  private readonly store: JsonStore<Values>;
  private readonly trips: JsonStore<CameraTrip>;
  private values = new Map<string, Values>();

  constructor(storage: Storage, userId: string) {
    this.store = new JsonStore(storage, `${DRAFTS_PREFIX}${userId}:form:`, StoredDraft);
    this.trips = new JsonStore(storage, `${DRAFTS_PREFIX}${userId}:camera:`, StoredTrip);
  }

  async open(): Promise<void> {
    this.values = await this.store.all();
  }

  get(form: FormAddress): Values | undefined {
    return this.values.get(keyOf(form));
  }

  /** Every draft of one screen, whatever its parameters. */
  allOf(name: string): { address: Required<FormAddress>; values: Values }[] {
    return [...this.values]
      .filter(([key]) => key.startsWith(`${name}{`))
      .map(([key, values]) => ({
        address: { name, params: JSON.parse(key.slice(name.length)) as object },
        values,
      }));
  }

  save(form: FormAddress, values: Values): Promise<void> {
    this.values.set(keyOf(form), values);
    return this.store.put(keyOf(form), values);
  }

  forget(form: FormAddress): Promise<void> {
    this.values.delete(keyOf(form));
    return this.store.remove(keyOf(form));
  }

  /**
   * Android may end the app while the camera is open, so where the photo belongs is saved first.
   * What `visit` gives goes into the draft, since its form may have been closed by then.
   */
  whileAtCamera(trip: CameraTrip, visit: () => Promise<KeptFile[]>): Promise<void> {
    const done = this.trips
      .put('trip', trip)
      .then(visit)
      .then((added) => this.addPhotos(trip, added))
      .finally(() => this.trips.remove('trip'));
    this.photosAdded = Promise.allSettled([done]);
    return done;
  }

  /** After such an ending: adds the photo to its draft, and gives the form to open again. */
  async resumeFromCamera(camera: Camera): Promise<FormAddress | undefined> {
    const trip = (await this.trips.all()).get('trip');
    if (!trip) return undefined;
    const recovered = (await camera.recover().catch(logError)) ?? [];
    // On a full phone the draft is still in memory, and the app must start.
    await this.addPhotos(trip, recovered.slice(0, trip.room)).catch(logError);
    await this.trips.remove('trip');
    return trip.form;
  }

  private async addPhotos({ form, field, photos }: CameraTrip, added: KeptFile[]): Promise<void> {
    if (added.length === 0) return;
    await this.save(form, { ...this.get(form), [field]: [...photos, ...added] });
  }
}
