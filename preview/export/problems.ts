/** Told of a detail that could not be read and is left out. */
export type Warn = (message: string) => void;

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** For details that no total depends on: one odd value must not cost the whole export. */
export function orWarn<T>(read: () => T, what: string, warn: Warn): T | null {
  try {
    return read();
  } catch (error) {
    warn(`${what} is left out: ${messageOf(error)}`);
    return null;
  }
}
