export const SHARE_ID = 'k7Qm2xHd81LpZa0Tz94bA';
export const START_TIME_MS = Date.parse('2027-05-01T05:00:00Z');

export function formatTime(offsetMs) {
  return new Date(START_TIME_MS + offsetMs).toISOString();
}

/** A fix recorded `offsetMs` after `START_TIME_MS`. */
export function createFix(offsetMs = 0, overrides = {}) {
  return {
    shareId: SHARE_ID,
    lat: 49.856,
    lon: 8.8135,
    altM: 412,
    speedMs: 4,
    courseDeg: 90,
    accuracyM: 5,
    recordedAt: formatTime(offsetMs),
    ...overrides,
  };
}
