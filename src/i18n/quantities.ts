import type {TFunction} from 'i18next';
import type {BodyKind} from '../models/health';
import type {Metric} from '../models/history';
import type {Language} from '../models/stored';
import {cutToKm, roundUpToKm} from '../stats/rounding';

type Unit =
  'km' | 'pace' | 'kcal' | 'kg' | 'percent' | 'bpm' | 'metres' | 'celsius';

export const NO_VALUE = '—';

function clockParts(totalSec: number) {
  const seconds = Math.round(totalSec);
  return {
    hours: Math.floor(seconds / 3600),
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
}

/** "5:20", or "1:45:09" from an hour on. */
export function clockText(totalSec: number): string {
  const {hours, minutes, seconds} = clockParts(totalSec);
  const pad = (value: number) => String(value).padStart(2, '0');
  return hours > 0
    ? `${hours}:${pad(minutes)}:${pad(seconds)}`
    : `${minutes}:${pad(seconds)}`;
}

export function quantityFormats(
  language: Language,
  t: TFunction,
  aloud: boolean,
) {
  const formatters = new Map<string, Intl.NumberFormat>();

  /** With at least `decimals` decimals, and at most `mostDecimals`. */
  function number(
    value: number,
    decimals = 0,
    mostDecimals = decimals,
  ): string {
    const key = `${decimals}-${mostDecimals}`;
    let formatter = formatters.get(key);
    if (!formatter) {
      formatter = new Intl.NumberFormat(language, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: mostDecimals,
      });
      formatters.set(key, formatter);
    }
    // Engines round halves differently, and `|| 0` drops the sign of a negative zero.
    const scale = 10 ** mostDecimals;
    return formatter.format(Math.round(value * scale) / scale || 0);
  }

  function duration(totalSec: number): string {
    if (!aloud) {
      return clockText(totalSec);
    }
    const parts = clockParts(totalSec);
    const units = (['hours', 'minutes', 'seconds'] as const).filter(
      unit => parts[unit] > 0,
    );
    return (units.length > 0 ? units : (['seconds'] as const))
      .map(unit => t(`units.spoken.${unit}`, {count: parts[unit]}))
      .join(' ');
  }

  const withUnit = (unit: Unit, value: string) =>
    t(`units.${aloud ? 'spoken.' : ''}${unit}`, {value});
  const kmNumber = (metres: number, decimals = 2) =>
    number(cutToKm(metres, decimals), decimals);
  const km = (metres: number, decimals = 2) =>
    withUnit('km', kmNumber(metres, decimals));
  const runs = (count: number) =>
    t('units.runs', {count, value: number(count)});
  const pace = (secPerKm: number | null) =>
    secPerKm === null
      ? aloud
        ? t('units.spoken.noPace')
        : NO_VALUE
      : withUnit('pace', duration(secPerKm));
  const kcal = (energy: number | null) =>
    energy === null
      ? aloud
        ? t('units.spoken.noEnergy')
        : NO_VALUE
      : withUnit('kcal', number(energy));

  return {
    number,
    withUnit,
    measure: (unit: Unit, value: number, decimals = 0) =>
      withUnit(unit, number(value, decimals)),
    body: (kind: BodyKind, value: number) =>
      withUnit(kind === 'weight' ? 'kg' : 'percent', number(value, 1)),
    duration,
    kmNumber,
    km,
    runs,
    pace,
    kcal,
    /** A distance that someone chose or that has a name: "7.5 km", "21.0975 km". */
    exactKm: (value: number, mostDecimals = 4) =>
      withUnit('km', number(value, 0, mostDecimals)),
    /** A distance that is still to run. */
    kmToGo: (metres: number) => withUnit('km', number(roundUpToKm(metres), 2)),
    weeks: (count: number) => t('units.weeks', {count, value: number(count)}),
    /** A difference in pace: "12 s". */
    seconds: (value: number) =>
      aloud || value >= 60
        ? duration(value)
        : t('units.seconds', {value: number(value)}),
    metric: (metric: Metric, value: number | null): string =>
      metric === 'pace'
        ? pace(value)
        : metric === 'energy'
          ? kcal(value)
          : metric === 'runs'
            ? runs(value ?? 0)
            : km(value ?? 0),
  };
}

export type QuantityFormats = ReturnType<typeof quantityFormats>;
