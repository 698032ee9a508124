import { Body, StandardSchemaValidationPipe } from '@nestjs/common';
import type { ZodType } from 'zod';
import { ApiError } from './api-error.js';

const MAX_REPORTED_ISSUES = 10;

const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => {
    const causes = issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => `${issue.path?.join('.') || 'body'}: ${issue.message}`);
    return new ApiError('invalid_request', causes.join('; '));
  },
});

/**
 * The request body, validated against `schema`; the error names each invalid field. A global pipe
 * would also run, asynchronously, for every parameter that has no schema.
 */
export function ValidBody(schema: ZodType): ParameterDecorator {
  return Body({ schema, pipes: [validationPipe] });
}
