import type {TFunction} from 'i18next';

const PLACEHOLDER = /{{(\w+)}}/g;

/** Asks i18next once for each key and count, as its lookup would be much of a screen's work. */
export function remembering(t: TFunction): TFunction {
  const patterns = new Map<string, string>();
  function translate(key: string, values?: Record<string, string | number>) {
    const count = values?.count;
    const id = count === undefined ? key : `${key} ${count}`;
    let pattern = patterns.get(id);
    if (pattern === undefined) {
      pattern = t(key as never, {count, skipInterpolation: true}) as string;
      patterns.set(id, pattern);
    }
    return values
      ? pattern.replace(PLACEHOLDER, (_, name) => String(values[name]))
      : pattern;
  }
  return translate as TFunction;
}
