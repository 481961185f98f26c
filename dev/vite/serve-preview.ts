import { mergeConfig, preview, type Plugin } from 'vite';
import { createPreviewConfig } from './config.ts';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Vite would gzip the whole bundle again for every page load, which gains nothing on loopback. */
function disableCompression(): Plugin {
  return {
    name: 'disable-compression',
    configurePreviewServer({ middlewares }) {
      middlewares.use((request, _response, next) => {
        delete request.headers['accept-encoding'];
        next();
      });
    },
  };
}

/** Serves the output of `buildPreview`, or another build in `outDir`, on a free loopback port. */
export async function servePreview(
  apiUrl: string,
  outDir?: string,
): Promise<PreviewServer> {
  const config = createPreviewConfig({
    mode: 'production',
    apiPort: Number(new URL(apiUrl).port),
  });
  const server = await preview(
    mergeConfig(config, {
      plugins: [disableCompression()],
      build: { outDir },
      preview: { host: '127.0.0.1', port: 0 },
    }),
  );
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
