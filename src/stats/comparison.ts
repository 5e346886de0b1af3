import type {Metric, Totals} from '../models/history';
import {cutToKm} from './rounding';
import {metricOf} from './totals';

/**
 * How much higher a figure is than before, in its own unit, and 0 where the
 * difference is too small to show. Null when either side has no such figure.
 */
export function changeOf(
  metric: Metric,
  now: Totals,
  before: Totals,
): number | null {
  const value = metricOf(now, metric);
  const previous = metricOf(before, metric);
  if (value === null || previous === null) {
    return null;
  }
  if (metric === 'distance') {
    return cutToKm(Math.abs(value - previous)) === 0 ? 0 : value - previous;
  }
  return Math.round(value) - Math.round(previous);
}
