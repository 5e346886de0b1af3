import type {Instant} from '../../models/health';
import type {Zone} from '../../models/time';
import {DAY_MS} from '../../stats/calendar';

const MINUTE_MS = 60_000;
// No zone has changed its clocks twice within this span in modern times.
const SPAN_MS = 16 * DAY_MS;

interface Span {
  before: number;
  after: number;
  changeAt: Instant;
}

/** A zone on `Intl`, which is slow enough to be asked once per span, not per run. */
export function zoneNamed(name: string): Zone {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone: name,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  const spans = new Map<number, Span>();

  function askOffset(instant: Instant): number {
    const [date = NaN, month = NaN, year = NaN, hour = NaN, minute = NaN] =
      formatter.format(instant).split(/\D+/).map(Number);
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, date, hour % 24, minute) - instant;
  }

  function measure(index: number): Span {
    let from = index * SPAN_MS;
    let to = from + SPAN_MS;
    const before = spans.get(index - 1)?.after ?? askOffset(from);
    const after = askOffset(to);
    while (before !== after && to - from > MINUTE_MS) {
      const middle = from + Math.floor((to - from) / MINUTE_MS / 2) * MINUTE_MS;
      if (askOffset(middle) === before) {
        from = middle;
      } else {
        to = middle;
      }
    }
    const span = {before, after, changeAt: to};
    spans.set(index, span);
    return span;
  }

  let current: Span;
  let spanStart = NaN;
  return {
    name,
    offsetAt(instant) {
      // Runs come in order, so the last span is nearly always the right one.
      if (!(instant >= spanStart && instant < spanStart + SPAN_MS)) {
        const index = Math.floor(instant / SPAN_MS);
        current = spans.get(index) ?? measure(index);
        spanStart = index * SPAN_MS;
      }
      return instant < current.changeAt ? current.before : current.after;
    },
  };
}

/** From `Intl`, which follows the device where Hermes's `Date` does not. */
export const deviceZoneName = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;
