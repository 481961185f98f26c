import { createServer } from 'vite';
import { SetupError } from './server/database-setup.ts';
import {
  PREVIEW_PORT_OFFSET,
  readDevEnvironment,
} from './server/dev-environment.ts';
import { exitWithError, startDevServer } from './server/start-dev-server.ts';
import { createPreviewConfig } from './vite/config.ts';

const environment = readDevEnvironment();
const api = await startDevServer(environment).catch(exitWithError);
api.app.enableShutdownHooks();

const preview = await createServer({
  ...createPreviewConfig({ mode: 'development', apiPort: environment.PORT }),
  server: {
    host: environment.HOST,
    port: environment.PORT + PREVIEW_PORT_OFFSET,
    strictPort: true,
  },
});
await preview
  .listen()
  .catch(error =>
    exitWithError(
      new SetupError(`${error.message}. Stop the other program, or set PORT.`),
    ),
  );

const { local, network } = preview.resolvedUrls!;
console.log(`
Woolgather is running. Press Ctrl-C to stop it.

  App  ${[...local, ...network].join('  ')}
  API  ${api.url}
`);
