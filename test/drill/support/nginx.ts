import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { findFreePort } from '../../support/free-port.ts';
import { waitUntil } from '../../support/wait-until.ts';

const EXAMPLE_PATH = 'server/deploy/nginx.conf';
const TEMPORARY_FILE_KINDS = [
  'client_body',
  'proxy',
  'fastcgi',
  'uwsgi',
  'scgi',
];

/** Writes a certificate for loopback into `directory`, and returns its path. */
export async function createCertificate(directory: string) {
  await execa({
    cwd: directory,
  })`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1
    -subj /CN=drill -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;
  return join(directory, 'fullchain.pem');
}

/** Throws if the example lacks a text, since nginx would then use the machine's own port or files. */
function replaceEach(example: string, replacements: Record<string, string>) {
  return Object.entries(replacements).reduce((config, [text, replacement]) => {
    if (!config.includes(text)) {
      throw new Error(`${EXAMPLE_PATH} does not contain "${text}"`);
    }
    return config.replaceAll(text, replacement);
  }, example);
}

function isListening(port: number) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect').then(
    () => socket.destroy(),
    () => false,
  );
}

/** Runs the release's nginx example in front of `serverPort`, changing only its ports, paths and process count. */
export async function startNginx(releaseDirectory: string, serverPort: number) {
  const port = await findFreePort();
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-nginx-'));
  // Started by root, the workers run as another user.
  await chmod(directory, 0o755);
  const temporaryPaths = TEMPORARY_FILE_KINDS.map(
    kind => `${kind}_temp_path ${directory}/${kind};`,
  );
  const configPath = join(directory, 'nginx.conf');
  await writeFile(
    configPath,
    replaceEach(await readFile(join(releaseDirectory, EXAMPLE_PATH), 'utf8'), {
      '/run/': `${directory}/`,
      '/var/log/nginx/': `${directory}/`,
      '/etc/woolgather/tls/': `${releaseDirectory}/`,
      'server 127.0.0.1:3000': `server 127.0.0.1:${serverPort}`,
      'listen 443': `listen 127.0.0.1:${port}`,
      'worker_processes auto': 'worker_processes 1',
      'http {': `http { ${temporaryPaths.join(' ')}`,
    }),
  );
  const nginx = execa`nginx -c ${configPath} -g ${'daemon off;'}`;
  await Promise.race([nginx, waitUntil(() => isListening(port))]);
  return {
    url: `https://127.0.0.1:${port}`,
    async stop() {
      nginx.kill();
      await nginx;
      await rm(directory, { recursive: true });
    },
  };
}
