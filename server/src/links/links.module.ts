import { Module } from '@nestjs/common';
import { LinksController } from './links.controller.ts';

@Module({ controllers: [LinksController] })
export class LinksModule {}
