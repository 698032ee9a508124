import { Controller, Get, Param, Res } from '@nestjs/common';
import { ApiOkResponse, ApiPartialContentResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { ApiErrorResponses } from '../common/api-error.js';
import { type RegionList, regionListSchema } from './regions.dto.js';
import { RegionsService } from './regions.service.js';

const PACKAGE_CONTENT = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
};

@Controller('regions')
export class RegionsController {
  constructor(private readonly regionsService: RegionsService) {}

  @Get()
  @ApiOkResponse({
    description: 'Packages offered for download.',
    standardSchema: regionListSchema,
  })
  @ApiErrorResponses()
  listRegions(): RegionList {
    return { regions: this.regionsService.getOffers() };
  }

  @Get(':region/package')
  @ApiOkResponse({ description: 'The package file.', content: PACKAGE_CONTENT })
  @ApiPartialContentResponse({ description: 'The requested Range.', content: PACKAGE_CONTENT })
  @ApiErrorResponses('not_found')
  downloadPackage(@Param('region') region: string, @Res() response: Response): void {
    const filePath = this.regionsService.getDownloadPath(region);
    // `no-transform` keeps a proxy from compressing the file, which would remove Content-Length.
    response.set('Cache-Control', 'no-cache, no-transform');
    // REGION_DIRECTORY may lie under a directory such as `.cache`.
    response.sendFile(filePath, { dotfiles: 'allow' });
  }
}
