const REPEAT_INTERVAL_MS = 3000;

/**
 * Returns a predicate that accepts a code once, however many frames show it. The code counts as new
 * again after it has been out of view for `REPEAT_INTERVAL_MS`.
 */
export function createScanFilter(): (text: string) => boolean {
  const lastSeenAtByText = new Map<string, number>();

  return (text) => {
    const now = Date.now();
    for (const [seenText, seenAt] of lastSeenAtByText) {
      if (now - seenAt > REPEAT_INTERVAL_MS) lastSeenAtByText.delete(seenText);
    }
    const isNew = !lastSeenAtByText.has(text);
    lastSeenAtByText.set(text, now);
    return isNew;
  };
}
