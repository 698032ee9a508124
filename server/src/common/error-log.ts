import { Logger } from '@nestjs/common';

const REPEAT_INTERVAL_MS = 10_000;

const logger = new Logger('Downwind');
const lastLogTimeByMessage = new Map<string, number>();

/** The SQLSTATE or system error code, such as `57P01` or `ECONNREFUSED`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : undefined;
}

function getStackFrames(error: Error): string | undefined {
  return error.stack
    ?.split(error.message || '\n')
    .at(-1)
    ?.match(/^ +at .+$/gm)
    ?.join('\n');
}

/**
 * Logs the error's type, code and stack frames. Its message and properties are omitted, because
 * the database driver and parsers copy input (coordinates, IDs, tokens) into them.
 * An outage fails every request, so an identical entry is written at most once in 10 s.
 */
export function logError(summary: string, error: unknown): void {
  const errorType = error instanceof Error ? error.constructor.name : typeof error;
  const message = `${summary}: ${[errorType, getErrorCode(error)].join(' ').trim()}`;
  const time = performance.now();
  if (time - (lastLogTimeByMessage.get(message) ?? -Infinity) < REPEAT_INTERVAL_MS) return;
  lastLogTimeByMessage.set(message, time);
  logger.error(message, error instanceof Error ? getStackFrames(error) : undefined);
}
