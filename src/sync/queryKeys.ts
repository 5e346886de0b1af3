import type {BodyKind} from '../models/health';

export const queryKeys = {
  reading: ['reading'],
  /** All that is read on demand, and again after each refresh. */
  details: ['details'],
  route: (runId: string) => ['details', 'route', runId],
  heartRate: (runId: string) => ['details', 'heartRate', runId],
  body: (kind: BodyKind) => ['details', 'body', kind],
  birthDate: ['details', 'birthDate'],
} as const;
