import { Injectable } from '@nestjs/common';
import { Settings } from './settings.ts';

export function getThumbnailKey(key: string): string {
  return `${key.slice(0, key.lastIndexOf('.'))}.webp`;
}

/** Rows hold storage keys, not URLs, so that they outlive a change of `publicUrl`. */
@Injectable()
export class MediaUrls {
  constructor(private readonly settings: Settings) {}

  getUrl(key: string): string {
    return `${this.settings.publicUrl}/media/${key}`;
  }

  getOptionalUrl(key: string | null): string | null {
    return key === null ? null : this.getUrl(key);
  }

  getThumbnailUrl(key: string): string {
    return this.getUrl(getThumbnailKey(key));
  }

  getOptionalThumbnailUrl(key: string | null): string | null {
    return key === null ? null : this.getThumbnailUrl(key);
  }

  getKey(url: string): string {
    return url.slice(url.lastIndexOf('/') + 1);
  }
}
