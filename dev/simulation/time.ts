const MAX_MOVEMENT_S = 5;

/** The time to move for between two updates. A longer gap is a clock jump and moves nothing far. */
export function getMovementDurationS(previousTimeMs: number, timeMs: number): number {
  return Math.min(MAX_MOVEMENT_S, Math.max(0, timeMs - previousTimeMs) / 1000);
}
