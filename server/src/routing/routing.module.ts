import { Module } from '@nestjs/common';
import { RegionsModule } from '../regions/regions.module.js';
import { RoutingController } from './routing.controller.js';
import { RoutingService } from './routing.service.js';

@Module({ imports: [RegionsModule], controllers: [RoutingController], providers: [RoutingService] })
export class RoutingModule {}
