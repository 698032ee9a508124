import { gunzipSync } from 'node:zlib';
import { type RouteRequest, ROUTING_ERROR_CODES } from '@downwind/routing';
import { Controller, HttpCode, HttpStatus, Post, Res } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { ApiErrorResponses } from '../common/api-error.js';
import { ValidBody } from '../common/valid-body.decorator.js';
import { routeRequestSchema, routeSchema } from './routing.dto.js';
import { RoutingService } from './routing.service.js';

@Controller('route')
export class RoutingController {
  constructor(private readonly routingService: RoutingService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ description: 'The best route for the profile.', standardSchema: routeSchema })
  @ApiErrorResponses('invalid_request', ...ROUTING_ERROR_CODES)
  async getRoute(
    @ValidBody(routeRequestSchema) request: RouteRequest,
    @Res() response: Response,
  ): Promise<void> {
    const gzippedJson = await this.routingService.getGzippedRoute(request);
    response.type('json').vary('Accept-Encoding');
    if (response.req.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(gzippedJson);
    } else {
      response.send(gunzipSync(gzippedJson));
    }
  }
}
