import {gtinReadings} from '@wdm/domain';

/**
 * A camera reports a code again and again while it stays in view. This tells a new showing from a repeat.
 * Absence is counted in looks that missed the code, not in time, so a busy phone never counts one showing twice.
 */
export function trackSightings(missesUntilGone: number) {
  const misses = new Map<string, number>();
  return {
    /** Call once for each look, before reporting what it found. */
    nextLook(): void {
      for (const [key, missed] of misses) {
        if (missed >= missesUntilGone) misses.delete(key);
        else misses.set(key, missed + 1);
      }
    },
    /** For a look that cannot tell which codes have left. */
    keepAll(): void {
      for (const key of misses.keys()) misses.set(key, 0);
    },
    isNew(code: string): boolean {
      // A decoder may spell one barcode as UPC-A in this frame and as EAN-13 in the next.
      const key = gtinReadings(code)[0] ?? code;
      const wasInView = misses.has(key);
      misses.set(key, 0);
      return !wasInView;
    },
  };
}
