import { type RouteRequest, ROUTING_ERROR_CODES } from '@downwind/routing';
import { Body, Controller, Header, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { ApiErrorResponses } from '../common/api-error.js';
import { routeRequestSchema, routeSchema } from './routing.dto.js';
import { RoutingService } from './routing.service.js';

@Controller('route')
export class RoutingController {
  constructor(private readonly routingService: RoutingService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @Header('Content-Type', 'application/json')
  @ApiOkResponse({ description: 'The best route for the profile.', standardSchema: routeSchema })
  @ApiErrorResponses('invalid_request', ...ROUTING_ERROR_CODES)
  getRoute(@Body({ schema: routeRequestSchema }) request: RouteRequest): Promise<string> {
    return this.routingService.getRouteJson(request);
  }
}
