const REPEAT_INTERVAL_MS = 3000;

/**
 * Returns a predicate that accepts a code once, however many frames show it. The code counts as new
 * again after it has been out of view for `REPEAT_INTERVAL_MS`. While `isPaused`, it accepts no code
 * and records no new one, so a code that is already in view is accepted when the pause ends.
 */
export function createScanFilter(): (text: string, isPaused?: boolean) => boolean {
  const lastSeenAtByText = new Map<string, number>();

  return (text, isPaused = false) => {
    const now = Date.now();
    for (const [seenText, seenAt] of lastSeenAtByText) {
      if (now - seenAt > REPEAT_INTERVAL_MS) lastSeenAtByText.delete(seenText);
    }
    const isNew = !lastSeenAtByText.has(text);
    if (isNew && isPaused) return false;
    lastSeenAtByText.set(text, now);
    return isNew;
  };
}
