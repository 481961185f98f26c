import { Controller, Get, Header, Param, StreamableFile } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { contactSchema, type Contact } from '@woolgather/domain/legal/records';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import { Access } from '../access/access.decorators.ts';
import { NotFoundError } from '../core/errors.ts';
import { Returns } from '../core/http/decorators.ts';
import { Settings } from '../core/settings.ts';
import { renderLegalPages } from './legal-pages.ts';

@Controller()
export class LegalController {
  private readonly pagesByName: Map<string, string>;

  constructor(private readonly settings: Settings) {
    this.pagesByName = renderLegalPages(settings.contactEmail);
  }

  @Get('contact')
  @Access('guest')
  @Returns(contactSchema)
  getContact(): Contact {
    return { email: this.settings.contactEmail };
  }

  @Get('legal/:name')
  @Access('guest')
  @Header(
    'Content-Security-Policy',
    "default-src 'none'; style-src 'unsafe-inline'",
  )
  @ApiProduces('text/html')
  @Returns(stringSchema)
  getPage(@Param('name') name: string): StreamableFile {
    const page = this.pagesByName.get(name);
    if (!page) {
      throw new NotFoundError();
    }
    return new StreamableFile(Buffer.from(page), {
      type: 'text/html; charset=utf-8',
    });
  }
}
