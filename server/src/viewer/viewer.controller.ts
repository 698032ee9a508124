import { Controller, Get, Res } from '@nestjs/common';
import { ApiExcludeEndpoint, ApiOkResponse } from '@nestjs/swagger';
import type { Response } from 'express';
import { ApiErrorResponses } from '../common/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import { type ViewerConfig, viewerConfigSchema } from './viewer.dto.js';

@Controller()
export class ViewerController {
  constructor(@InjectConfig() private readonly config: Config) {}

  /** The page is the same for every ID, so a messenger's link preview learns nothing. */
  @Get('s/:id')
  @ApiExcludeEndpoint()
  sendViewerPage(@Res() response: Response): void {
    response.sendFile('index.html', { root: this.config.VIEWER_DIRECTORY });
  }

  @Get('viewer-config')
  @ApiOkResponse({ description: "The viewer's map source.", standardSchema: viewerConfigSchema })
  @ApiErrorResponses()
  getViewerConfig(): ViewerConfig {
    return {
      styleUrl: this.config.VIEWER_STYLE_URL ?? null,
      mapboxAccessToken: this.config.MAPBOX_ACCESS_TOKEN ?? null,
    };
  }
}
