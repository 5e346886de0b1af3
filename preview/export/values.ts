import type {Instant} from '../../src/models/health';

export type Attributes = Record<string, string | undefined>;

const scaled = (factor: number) => (value: number) => value * factor;

// Each converts to metres, kilocalories, seconds, °C, kilograms, percent or beats a minute.
const UNITS = {
  length: new Map([
    ['km', scaled(1000)],
    ['mi', scaled(1609.344)],
    ['m', scaled(1)],
    ['cm', scaled(0.01)],
    ['yd', scaled(0.9144)],
    ['ft', scaled(0.3048)],
  ]),
  energy: new Map([
    ['kcal', scaled(1)],
    ['Cal', scaled(1)],
    ['cal', scaled(0.001)],
    ['kJ', scaled(1 / 4.184)],
    ['J', scaled(1 / 4184)],
  ]),
  duration: new Map([
    ['min', scaled(60)],
    ['s', scaled(1)],
    ['sec', scaled(1)],
    ['hr', scaled(3600)],
  ]),
  temperature: new Map([
    ['degC', scaled(1)],
    ['degF', (value: number) => ((value - 32) * 5) / 9],
    ['K', (value: number) => value - 273.15],
  ]),
  weight: new Map([
    ['kg', scaled(1)],
    ['g', scaled(0.001)],
    ['lb', scaled(0.45359237)],
    ['st', scaled(6.35029318)],
  ]),
  percentage: new Map([
    ['%', scaled(1)],
    ['', scaled(1)],
  ]),
  'heart rate': new Map([
    ['count/min', scaled(1)],
    ['count/s', scaled(60)],
    ['', scaled(1)],
  ]),
};

export type Measure = keyof typeof UNITS;

const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;
const NO_VALUE = /^\s*(-?nan|[+-]?inf)?\s*$/i;

/** Null when the export states no value; throws when it states an unreadable one. */
export function numberOf(text = ''): number | null {
  if (DECIMAL.test(text) && Number.isFinite(Number(text))) {
    return Number(text);
  }
  if (NO_VALUE.test(text)) {
    return null;
  }
  throw new Error(`"${text}" is not a number like 1234.5`);
}

export function quantityOf(
  measure: Measure,
  text?: string,
  unit = '',
): number | null {
  const value = numberOf(text);
  if (value === null) {
    return null;
  }
  const convert = UNITS[measure].get(unit.trim());
  if (!convert) {
    const known = [...UNITS[measure].keys()].filter(Boolean).join(', ');
    throw new Error(`"${unit}" is not a known unit of ${measure} (${known})`);
  }
  return convert(value);
}

/** Metadata holds the number and its unit in one text: "6575 cm". */
export function quantityIn(measure: Measure, text = ''): number | null {
  const [, value, unit] = /^\s*([^\s%]*)(.*)$/s.exec(text)!;
  return quantityOf(measure, value, unit);
}

// The export's own form, with a 24-hour or a 12-hour clock, and the ISO form of GPX.
const DATE_TIME =
  /^\s*(\d{4})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])[ T]([01]?\d|2[0-3]):([0-5]\d):([0-5]\d(?:\.\d+)?)\s*(?:([ap])m\s*)?(?:Z|([+-])([01]\d):?([0-5]\d))\s*$/i;

export function instantIn(text = ''): Instant {
  const parts = DATE_TIME.exec(text);
  if (parts) {
    const date = Number(parts[3]);
    const midnight = Date.UTC(Number(parts[1]), Number(parts[2]) - 1, date);
    const hour = parts[7]
      ? (Number(parts[4]) % 12) + (parts[7].toLowerCase() === 'p' ? 12 : 0)
      : Number(parts[4]);
    const offset = Number(parts[9] ?? 0) * 60 + Number(parts[10] ?? 0);
    const minutes =
      hour * 60 + Number(parts[5]) + (parts[8] === '-' ? offset : -offset);
    if (date <= 28 || new Date(midnight).getUTCDate() === date) {
      return midnight + minutes * 60_000 + Math.round(Number(parts[6]) * 1000);
    }
  }
  throw new Error(`"${text}" is not a date like 2025-09-16 16:14:50 +0100`);
}

/** A copy of parsed text. The original is a slice that keeps its whole chunk alive. */
export const detached = (text: string) => Buffer.from(text).toString();
