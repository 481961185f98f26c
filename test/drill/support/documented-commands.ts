import { readFile } from 'node:fs/promises';
import { execa, type Options } from 'execa';

const DOCUMENT_PATH = 'docs/operations.md';

/** Runs the shell block of the operations page that is marked `name=<name>`. */
export async function runDocumentedCommands(name: string, options: Options) {
  const document = await readFile(DOCUMENT_PATH, 'utf8');
  const script = document.split(`sh name=${name}\n`)[1]?.split('```')[0];
  if (!script) {
    throw new Error(`${DOCUMENT_PATH} has no shell block named "${name}"`);
  }
  await execa('bash', ['-euc', script], options);
}
