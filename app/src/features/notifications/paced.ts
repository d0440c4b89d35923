// One action raises several events, and a van that syncs raises dozens.
const GATHER_MS = 200;
const LONGEST_WAIT_MS = 3200;
const LULL_MS = 1000;

/** Runs `work` soon after it is asked for, and less and less often while the asking goes on without a lull. */
export function paced(work: () => unknown) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = GATHER_MS;
  let ranAt = -Infinity;

  function run() {
    timer = undefined;
    ranAt = performance.now();
    work();
  }

  function ask() {
    if (timer !== undefined) return;
    wait = performance.now() - ranAt < LULL_MS ? Math.min(2 * wait, LONGEST_WAIT_MS) : GATHER_MS;
    timer = setTimeout(run, wait);
  }

  return {ask, stop: () => clearTimeout(timer)};
}
