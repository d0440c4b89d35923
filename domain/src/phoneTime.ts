const DAY_MS = 86_400_000;
/** A healthy phone can be this far ahead of the server. */
const DRIFT_MS = 5 * 60_000;

export interface BookedTime {
  at: Date;
  /** The phone's clock cannot be right, so `at` is the time received. */
  flagged: boolean;
}

/** The time that the books use for something a phone reports. */
export function bookedTime(claimedAt: Date, receivedAt: Date, placedAt: Date): BookedTime {
  const claimed = claimedAt.getTime();
  const flagged = claimed > receivedAt.getTime() + DRIFT_MS || claimed < placedAt.getTime() - DAY_MS;
  return {at: flagged || claimedAt > receivedAt ? receivedAt : claimedAt, flagged};
}
