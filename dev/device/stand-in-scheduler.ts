import type { BackgroundWork } from '@townbell/mobile/device/device';

/** The system's part in a background task. A test decides when a run starts and when its time is up. */
export class StandInScheduler {
  /** Ends the time of the latest run. */
  expire = (): void => undefined;
  private work: BackgroundWork | undefined;

  readonly schedule = (work: BackgroundWork): void => {
    this.work = work;
  };

  run(): Promise<void> {
    if (!this.work) throw new Error('No background task was defined when the JavaScript loaded.');
    return this.work(new Promise((resolve) => (this.expire = resolve)));
  }
}
