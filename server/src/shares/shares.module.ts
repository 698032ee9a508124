import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DatabaseModule } from '../database/database.module.js';
import { ShareSweeper } from './share-sweeper.js';
import { SharesController } from './shares.controller.js';
import { FixEntity, ShareEntity, ShareIdReservationEntity } from './shares.entities.js';
import { SharesGateway } from './shares.gateway.js';
import { SharesRepository } from './shares.repository.js';
import { SharesService } from './shares.service.js';

@Module({
  imports: [
    DatabaseModule,
    TypeOrmModule.forFeature([ShareEntity, ShareIdReservationEntity, FixEntity]),
  ],
  controllers: [SharesController],
  providers: [SharesService, SharesRepository, SharesGateway, ShareSweeper],
})
export class SharesModule {}
