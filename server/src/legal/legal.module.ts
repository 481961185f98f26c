import { Module } from '@nestjs/common';
import { LegalController } from './legal.controller.ts';

@Module({ controllers: [LegalController] })
export class LegalModule {}
