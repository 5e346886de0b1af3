import type {Instant} from './health';
import type {Language} from './stored';

export const SNAPSHOT_VERSION = 1;

export interface GoalSummary {
  title: string;
  /** From 0 to 1. */
  progress: number;
  /** Such as "300 of 1,000 km", or a race's date. */
  progressText: string;
}

export interface SnapshotEntry {
  /** In force from this instant until the next entry's. */
  validFrom: Instant;
  weekKm: number;
  monthKm: number;
  yearKm: number;
  /** The number alone, formatted: "42.19", or "≥42.19" where Health shares only a part. The unit is always km. */
  weekText: string;
  monthText: string;
  yearText: string;
  goalSummaries: GoalSummary[];
}

/** What the watch, the widgets and Siri read. */
export interface Snapshot {
  version: number;
  language: Language;
  updatedAt: Instant;
  /** Oldest first. Empty while Health shows no workout, which takes the old figures away. */
  entries: SnapshotEntry[];
}
