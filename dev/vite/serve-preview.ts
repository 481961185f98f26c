import { preview } from 'vite';
import { createPreviewConfig } from './config.ts';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Serves the output of `buildPreview` on a free loopback port. */
export async function servePreview(apiUrl: string): Promise<PreviewServer> {
  const server = await preview({
    ...createPreviewConfig({
      mode: 'production',
      apiPort: Number(new URL(apiUrl).port),
    }),
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
