import { Controller, Get } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { ApiError } from '../common/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';

/** The files that let iOS and Android open share links in the app. */
@Controller('.well-known')
@ApiExcludeController()
export class LinkAssociationController {
  constructor(@InjectConfig() private readonly config: Config) {}

  @Get('apple-app-site-association')
  getAppleAssociation(): object {
    const { APPLE_TEAM_ID, IOS_BUNDLE_ID } = this.config;
    if (!APPLE_TEAM_ID) throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
    return {
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${IOS_BUNDLE_ID}`], components: [{ '/': '/s/*' }] }],
      },
    };
  }

  @Get('assetlinks.json')
  getAndroidAssociation(): object[] {
    const { ANDROID_PACKAGE, ANDROID_CERTIFICATE_FINGERPRINTS } = this.config;
    if (ANDROID_CERTIFICATE_FINGERPRINTS.length === 0) {
      throw new ApiError('not_found', 'ANDROID_CERTIFICATE_FINGERPRINTS is not set');
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  }
}
