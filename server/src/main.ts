import { createReleaseServer } from './release-server.ts';
import { runServer } from './run-server.ts';

await runServer(createReleaseServer);
