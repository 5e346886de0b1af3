import type {Instant, Pause} from '../../models/health';

interface PauseEvent {
  kind: 'pause' | 'resume';
  t: Instant;
}

/**
 * Pauses in order and apart. Apps repeat and omit events, so the first pause
 * holds until the next resume, or until the end of the run.
 */
export function pausesFromEvents(
  events: readonly PauseEvent[],
  runEnd: Instant,
): Pause[] {
  // Per instant, pauses minus resumes: a pair in the same second changes nothing.
  const balanceAt = new Map<Instant, number>();
  for (const {kind, t} of events) {
    if (t < runEnd) {
      balanceAt.set(t, (balanceAt.get(t) ?? 0) + (kind === 'pause' ? 1 : -1));
    }
  }

  const pauses: Pause[] = [];
  let open: Pause | null = null;
  for (const [t, balance] of [...balanceAt].sort(([a], [b]) => a - b)) {
    if (balance > 0 && !open) {
      open = {start: t, end: runEnd};
      pauses.push(open);
    } else if (balance < 0 && open) {
      open.end = t;
      open = null;
    }
  }
  return pauses;
}

/** Apps write 64% as 0.64, 64 or 6400. Zero stands for "not measured". */
export function humidityPercent(raw: number): number | null {
  if (!(raw > 0 && raw <= 10_000)) {
    return null;
  }
  const hundredths = raw * (raw <= 1 ? 10_000 : raw <= 100 ? 100 : 1);
  return Math.round(hundredths) / 100 || null;
}
