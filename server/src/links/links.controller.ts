import { Controller, Get, Header, Param, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { APP_ID, SHARED_LINK_PREFIX } from '@woolgather/domain/links';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import Joi from 'joi';
import { Access } from '../access/access.decorators.ts';
import { NotFoundError } from '../core/errors.ts';
import { Returns } from '../core/http/decorators.ts';
import { Settings } from '../core/settings.ts';
import { renderOpenPage } from './open-page.ts';

const LINK_PATH_PATTERN = /^[\w/-]+$/;

/** The page behind a shared link, and the files by which iOS and Android let the app open such links. */
@Controller()
export class LinksController {
  constructor(private readonly settings: Settings) {}

  @Get(`${SHARED_LINK_PREFIX}*`)
  @Access('guest')
  @Header(
    'Content-Security-Policy',
    "default-src 'none'; style-src 'unsafe-inline'",
  )
  @ApiProduces('text/html')
  @Returns(stringSchema)
  getOpenPage(@Param('*') path: string): StreamableFile {
    if (!LINK_PATH_PATTERN.test(path)) {
      throw new NotFoundError();
    }
    const page = renderOpenPage(path, this.settings.appStoreUrl);
    return new StreamableFile(Buffer.from(page), {
      type: 'text/html; charset=utf-8',
    });
  }

  @Get('.well-known/apple-app-site-association')
  @Access('guest')
  @Returns(Joi.object())
  getAppleAssociation(): object {
    const { iosTeamId } = this.settings;
    if (!iosTeamId) {
      throw new NotFoundError();
    }
    const components = [{ '/': `${SHARED_LINK_PREFIX}*` }];
    return {
      applinks: {
        details: [{ appIDs: [`${iosTeamId}.${APP_ID}`], components }],
      },
    };
  }

  @Get('.well-known/assetlinks.json')
  @Access('guest')
  @Returns(Joi.array().items(Joi.object()))
  getAndroidAssociation(): object[] {
    const { androidCertificateFingerprints } = this.settings;
    if (!androidCertificateFingerprints) {
      throw new NotFoundError();
    }
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ];
  }
}
