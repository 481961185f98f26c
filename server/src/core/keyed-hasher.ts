import { createHmac } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Settings } from './settings.ts';

/** Hashes with the signing secret, so that a copy of the database is not enough to test a guess. */
@Injectable()
export class KeyedHasher {
  constructor(private readonly settings: Settings) {}

  hashValue(scope: string, value: string): string {
    return createHmac('sha256', this.settings.signingSecret)
      .update(`${scope}:${value}`)
      .digest('hex');
  }
}
