import { Injectable } from '@nestjs/common';
import type { GiftItem } from '@woolgather/domain/gifts/records';
import sharp from 'sharp';
import { NotFoundError } from '../core/errors.ts';
import { Settings } from '../core/settings.ts';
import {
  findCatalogItem,
  GIFT_CATALOG,
  type CatalogItem,
} from './gift-catalog.ts';

const ICON_PIXELS = 256;

function renderIcon({ iconMarkup }: CatalogItem): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_PIXELS}" height="${ICON_PIXELS}" viewBox="0 0 64 64"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${iconMarkup}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

@Injectable()
export class GiftCatalogService {
  private readonly iconCache = new Map<string, Buffer>();

  constructor(private readonly settings: Settings) {}

  listItems(): GiftItem[] {
    return GIFT_CATALOG.map(({ id, name, tokenCost }) => ({
      id,
      name,
      iconUrl: `${this.settings.publicUrl}/gifts/${id}/icon.png`,
      tokenCost,
    }));
  }

  async getIcon(itemId: string): Promise<Buffer> {
    const item = findCatalogItem(itemId);
    if (!item) {
      throw new NotFoundError();
    }
    const icon = this.iconCache.get(itemId) ?? (await renderIcon(item));
    this.iconCache.set(itemId, icon);
    return icon;
  }
}
