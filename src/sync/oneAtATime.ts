/**
 * Never runs `task` twice at once. Calls made while it runs become one more run,
 * which they wait for. A failure is left to the next call to make good.
 */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let waiting = false;
  return () => {
    if (!waiting) {
      waiting = true;
      last = last
        .then(() => {
          waiting = false;
          return task();
        })
        .catch(() => {});
    }
    return last;
  };
}
