/** A code counts as a new scan once it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 2000;

/** A camera reports a code on every frame. The returned predicate is true once per sighting. */
export function createRepeatFilter(): (code: string) => boolean {
  const lastSeenMsByCode = new Map<string, number>();
  return (code) => {
    const nowMs = Date.now();
    const lastSeenMs = lastSeenMsByCode.get(code);
    lastSeenMsByCode.set(code, nowMs);
    return lastSeenMs === undefined || nowMs - lastSeenMs > REPEAT_TIMEOUT_MS;
  };
}
