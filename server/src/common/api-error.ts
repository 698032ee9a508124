import { ROUTING_ERROR_CODES } from '@downwind/routing';
import { applyDecorators, HttpStatus } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import { z } from 'zod';

const apiErrorSchema = z
  .object({
    code: z.enum([
      'invalid_request',
      'invalid_token',
      'share_not_found',
      'not_found',
      'share_id_in_use',
      'payload_too_large',
      ...ROUTING_ERROR_CODES,
      'rate_limited',
      'service_unavailable',
      'internal_error',
    ]),
    message: z.string(),
  })
  .meta({ id: 'ApiError' });

export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
export type ApiErrorCode = ApiErrorBody['code'];

const STATUS_BY_CODE: Record<ApiErrorCode, HttpStatus> = {
  invalid_request: HttpStatus.BAD_REQUEST,
  invalid_token: HttpStatus.UNAUTHORIZED,
  share_not_found: HttpStatus.NOT_FOUND,
  not_found: HttpStatus.NOT_FOUND,
  share_id_in_use: HttpStatus.CONFLICT,
  payload_too_large: HttpStatus.PAYLOAD_TOO_LARGE,
  outside_coverage: HttpStatus.UNPROCESSABLE_ENTITY,
  no_road_data: HttpStatus.UNPROCESSABLE_ENTITY,
  no_route: HttpStatus.UNPROCESSABLE_ENTITY,
  rate_limited: HttpStatus.TOO_MANY_REQUESTS,
  service_unavailable: HttpStatus.SERVICE_UNAVAILABLE,
  internal_error: HttpStatus.INTERNAL_SERVER_ERROR,
};

/** An expected failure. Its code and message go to the client and are not logged. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly status: HttpStatus = STATUS_BY_CODE[code],
  ) {
    super(message);
  }

  toBody(): ApiErrorBody {
    return { code: this.code, message: this.message };
  }
}

/** Documents one error response per HTTP status of `codes`, and those that apply throughout. */
export function ApiErrorResponses(...codes: ApiErrorCode[]): MethodDecorator {
  const allCodes: ApiErrorCode[] = [
    ...codes,
    'payload_too_large',
    'rate_limited',
    'internal_error',
    'service_unavailable',
  ];
  const statuses = new Set(allCodes.map((code) => STATUS_BY_CODE[code]));
  return applyDecorators(
    ...[...statuses].map((status) =>
      ApiResponse({
        status,
        description: allCodes.filter((code) => STATUS_BY_CODE[code] === status).join(', '),
        standardSchema: apiErrorSchema,
      }),
    ),
  );
}
