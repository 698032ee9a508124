import { Controller, Delete, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';
import {
  ApiBearerAuth,
  ApiCreatedResponse,
  ApiNoContentResponse,
  ApiOkResponse,
} from '@nestjs/swagger';
import { ApiErrorResponses } from '../common/api-error.js';
import { ValidBody } from '../common/valid-body.decorator.js';
import { BearerToken } from './bearer-token.decorator.js';
import {
  type CreatedShare,
  createdShareSchema,
  type CreateShareRequest,
  createShareRequestSchema,
  type FixUpload,
  fixUploadSchema,
  type ShareSnapshot,
  shareSnapshotSchema,
} from './shares.dto.js';
import { SharesService } from './shares.service.js';

@Controller('shares')
export class SharesController {
  constructor(private readonly sharesService: SharesService) {}

  @Post()
  @ApiCreatedResponse({ description: 'The new share.', standardSchema: createdShareSchema })
  @ApiErrorResponses('invalid_request', 'share_id_in_use')
  createShare(
    @ValidBody(createShareRequestSchema.optional()) request?: CreateShareRequest,
  ): Promise<CreatedShare> {
    return this.sharesService.createShare(request?.id);
  }

  @Get(':id')
  @ApiOkResponse({ description: 'The latest fix.', standardSchema: shareSnapshotSchema })
  @ApiErrorResponses('share_not_found')
  getShare(@Param('id') id: string): Promise<ShareSnapshot> {
    return this.sharesService.getSnapshot(id);
  }

  @Post(':id/fix')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  @ApiNoContentResponse({ description: 'The relay holds this fix or a newer one.' })
  @ApiErrorResponses('invalid_request', 'invalid_token', 'share_not_found')
  uploadFix(
    @Param('id') id: string,
    @BearerToken() writeToken: string,
    @ValidBody(fixUploadSchema) upload: FixUpload,
  ): Promise<void> {
    return this.sharesService.saveFix(id, writeToken, upload);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  @ApiNoContentResponse({ description: 'The share and its fix are deleted.' })
  @ApiErrorResponses('invalid_token', 'share_not_found')
  deleteShare(@Param('id') id: string, @BearerToken() writeToken: string): Promise<void> {
    return this.sharesService.deleteShare(id, writeToken);
  }
}
