import { fileURLToPath } from 'node:url';

// Lets Node run the server's TypeScript. SWC is used because Nest needs decorator metadata.
process.env.SWC_NODE_PROJECT = fileURLToPath(
  new URL('../tsconfig.node.json', import.meta.url),
);
await import('@swc-node/register/esm-register');
