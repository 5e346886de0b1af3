import RunBridge from '../../../native/NativeRunBridge';

// The store opens a moment after the phone does.
const DELAYS_MS = [250, 1000, 3000, 10_000];
const WAS_LOCKED_AFTER_MS = 1000;
const NEW_TROUBLE_AFTER_MS = 60_000;

/**
 * Gives a function to call on every failed read. It calls `retry` once the phone
 * is unlocked, a few times at most. A success earns no further tries, or one
 * broken read among good ones would be retried for ever.
 */
export function createRetry(retry: () => void): () => void {
  let tries = 0;
  let lastFailure = -Infinity;
  let scheduled = false;

  async function retryWhenUnlocked() {
    const waitingSince = Date.now();
    await Promise.allSettled([RunBridge.waitUntilUnlocked()]);
    if (Date.now() - waitingSince > WAS_LOCKED_AFTER_MS) {
      lastFailure = Date.now();
      tries = 0;
    }
    const delay = DELAYS_MS[tries++];
    if (delay === undefined) {
      scheduled = false;
      return;
    }
    setTimeout(() => {
      scheduled = false;
      retry();
    }, delay);
  }

  return () => {
    if (Date.now() - lastFailure > NEW_TROUBLE_AFTER_MS) {
      tries = 0;
    }
    lastFailure = Date.now();
    if (!scheduled) {
      scheduled = true;
      void retryWhenUnlocked();
    }
  };
}
