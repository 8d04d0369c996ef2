/** Formats a duration as `m:ss`. */
export function formatDuration(durationSeconds: number) {
  const wholeSeconds = Math.max(0, Math.floor(durationSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
