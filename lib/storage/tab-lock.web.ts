const LOCK_NAME = 'repcounter:data';
/** After a reload, the page before may hold the lock a moment longer. */
const WAIT_MS = 1000;

let owned = false;

function request(options: LockOptions): Promise<boolean> {
  // A page on plain HTTP has no locks. It has no camera either, and so no set under way.
  if (owned || !isSecureContext) return Promise.resolve(true);
  return new Promise((resolve) => {
    let held = false;
    function holdUntilClosed() {
      owned = held = true;
      resolve(true);
      return new Promise<never>(() => {});
    }
    // Once held, it rejects only if another tab takes over. A reload stops the camera and all writes.
    navigator.locks
      .request(LOCK_NAME, options, holdUntilClosed)
      .catch(() => (held ? location.reload() : resolve(owned)));
  });
}

export const claimData = () => request({ signal: AbortSignal.timeout(WAIT_MS) });
export const takeDataOver = () => request({ steal: true });
