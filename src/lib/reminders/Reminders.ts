import type {Instant} from '../../models/health';

export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

/** Local notifications, which the system fires without running the app. */
export interface Reminders {
  /** Prompts the first time only. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  isPermitted(): Promise<boolean>;
  /** Makes these the only pending reminders. Those already due are skipped. */
  replacePending(reminders: readonly Reminder[]): Promise<void>;
}
