// React Native has it, but not in its types.
declare function requestIdleCallback(
  callback: (deadline: unknown) => void,
  options: {timeout: number},
): void;

const SLICE_MS = 5;
// Long enough for hidden screens to catch up: a report of progress would restart their rendering.
const LONGEST_WAIT_MS = 2000;

/** Await its result before each piece of long work, and the work runs in short slices while the screen is idle. */
export function createPacer(): () => Promise<void> {
  let sliceStart = 0;
  let line = Promise.resolve();
  return () =>
    (line = line.then(async () => {
      // Lets the piece of work before this one run, so that its time is counted.
      await null;
      if (Math.abs(Date.now() - sliceStart) > SLICE_MS) {
        await new Promise(resolve =>
          requestIdleCallback(resolve, {timeout: LONGEST_WAIT_MS}),
        );
        sliceStart = Date.now();
      }
    }));
}
