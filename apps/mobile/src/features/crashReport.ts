const URL_PATTERN = /\b[a-z]+:\/\/\S+|\bgeo:\S+/gi;
/** Share IDs and write tokens. */
const SECRET_PATTERN = /[\w-]{21,}/g;
const NUMBER_PATTERN = /\d+/g;
const STACK_FRAME_PATTERN = /^\s*at ([\w$.]+) /gm;
const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 8;

/**
 * Describes an error without positions, links or tokens: the message loses every URL, long
 * identifier and digit, and the stack keeps only function names.
 */
export function createCrashReport(error: unknown, appVersion: string): string {
  const message = String(error)
    .slice(0, MAX_MESSAGE_LENGTH)
    .replace(URL_PATTERN, '<url>')
    .replace(SECRET_PATTERN, '<id>')
    .replace(NUMBER_PATTERN, '#');
  const stack = error instanceof Error ? (error.stack ?? '') : '';
  const frames = [...stack.matchAll(STACK_FRAME_PATTERN)].map(([, name]) => `at ${name}`);
  return [`Downwind ${appVersion}`, message, ...frames.slice(0, MAX_FRAME_COUNT)].join('\n');
}
