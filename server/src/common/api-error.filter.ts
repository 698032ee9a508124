import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  HttpStatus,
} from '@nestjs/common';
import type { Response } from 'express';
import { ApiError } from './api-error.js';
import { logError } from './error-log.js';
import { MAX_BODY_BYTES } from './limits.js';

function convertHttpException(exception: HttpException): ApiError {
  if (exception.getStatus() === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiError('payload_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes`);
  }
  if (exception.getStatus() === HttpStatus.NOT_FOUND || exception.cause instanceof URIError) {
    return new ApiError('not_found', 'No resource exists at this path');
  }
  if (exception.cause instanceof SyntaxError) {
    return new ApiError('invalid_request', 'body: expected a JSON object');
  }
  // Such as 415 for an unknown charset, or 416 for a Range past the end of a file.
  return new ApiError('invalid_request', exception.message, exception.getStatus());
}

/** Converts anything thrown into the error for the client, and logs what was not expected. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HttpException) return convertHttpException(error);
  logError('Request failed', error);
  return new ApiError('internal_error', 'The server failed to handle the request');
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const apiError = toApiError(error);
    const response = host.switchToHttp().getResponse<Response>();
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // A failed file transfer has already set these two headers for the file.
    response.type('json').set('Cache-Control', 'no-store');
    response.status(apiError.status).json(apiError.toBody());
  }
}
