import { bufferTime, concat, filter, map, type Observable, takeUntil } from 'rxjs';
import type { PositionFix } from './shares.dto.js';

const BATCH_INTERVAL_MS = 50;
/** Keeps a batch below the 8,000 bytes of a NOTIFY. The adapter stores a larger one in a table. */
const MAX_BATCH_SIZE = 16;

/** Groups fixes until `shutdown` emits. From then on none is held back, so none is left behind. */
export function batchFixes(
  fixes: Observable<PositionFix>,
  shutdown: Observable<void>,
): Observable<PositionFix[]> {
  const timedBatches = fixes.pipe(
    takeUntil(shutdown),
    bufferTime(BATCH_INTERVAL_MS, null, MAX_BATCH_SIZE),
    filter((batch) => batch.length > 0),
  );
  const singleBatches = fixes.pipe(map((fix) => [fix]));
  return concat(timedBatches, singleBatches);
}
