import type { Connect, Plugin } from 'vite';

/** Serves `config` at /config.json, so that one build of the preview works with any API server. */
export function serveRuntimeConfig(config: { apiPort?: number }): Plugin {
  function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/config.json', (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(config));
    });
  }
  return {
    name: 'serve-runtime-config',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}
