import { Logger } from '@nestjs/common';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { logError } from '../src/common/error-log.js';

const writeEntry = vi.spyOn(Logger.prototype, 'error').mockImplementation(() => undefined);

afterEach(() => writeEntry.mockClear());

describe('logError', () => {
  it("writes the error's type, code and stack frames", () => {
    logError('Read failed', Object.assign(new RangeError('49.856'), { code: 'EINVAL' }));
    expect(writeEntry).toHaveBeenCalledWith(
      'Read failed: RangeError EINVAL',
      expect.stringContaining('error-log.test.ts'),
    );
  });

  it('omits a message that looks like stack frames', () => {
    logError('Parse failed', new Error('Unexpected input\n    at 49.856, 8.8135'));
    expect(JSON.stringify(writeEntry.mock.calls)).not.toContain('49.856');
  });

  it('writes a repeated entry once', () => {
    for (const attempt of ['first', 'second']) logError('Query failed', new Error(attempt));
    expect(writeEntry).toHaveBeenCalledOnce();
  });
});
