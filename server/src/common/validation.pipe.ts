import { StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUES = 10;

/** Validates against the schema given to `@Body`, and names each invalid field. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => {
    const causes = issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => `${issue.path?.join('.') || 'body'}: ${issue.message}`);
    return new ApiError('invalid_request', causes.join('; '));
  },
});
