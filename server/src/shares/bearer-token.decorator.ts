import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';

/** The token of an `Authorization: Bearer` header, or the empty string, which matches no share. */
export function getBearerToken(request: Request): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export const BearerToken = createParamDecorator((_data, context) =>
  getBearerToken(context.switchToHttp().getRequest<Request>()),
);
