import { build } from 'vite';
import { createPreviewConfig } from './config.ts';

/** Writes the production build of the preview to .cache/preview. Playwright's global setup needs a default export. */
export default async function buildPreview(): Promise<void> {
  await build(createPreviewConfig({ mode: 'production' }));
}
