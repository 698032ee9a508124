import { Module } from '@nestjs/common';
import { LinkAssociationController } from './link-association.controller.js';
import { ViewerController } from './viewer.controller.js';

@Module({ controllers: [ViewerController, LinkAssociationController] })
export class ViewerModule {}
