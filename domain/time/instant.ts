/** Returns the ISO instant that is `offsetMs` after the ISO instant `instant`. */
export function shiftInstant(instant: string, offsetMs: number): string {
  return new Date(Date.parse(instant) + offsetMs).toISOString();
}
