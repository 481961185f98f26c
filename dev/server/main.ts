import { readDevEnvironment } from './dev-environment.ts';
import { exitWithError, startDevServer } from './start-dev-server.ts';

const server = await startDevServer(readDevEnvironment()).catch(exitWithError);
server.app.enableShutdownHooks();
console.log(`Woolgather API: ${server.url}`);
