import { createInterface } from 'node:readline';
import { execa, type ResultPromise } from 'execa';
import { waitUntil } from './wait-until.ts';

export interface ServerEntry {
  nodeArguments: string[];
  cwd?: string;
}

const STARTED_PATTERN = /Server started|Woolgather API|Woolgather is running/;

/** Lets Node run the project's TypeScript source. */
export const TYPESCRIPT_ARGUMENTS = [
  '--conditions=woolgather-source',
  '--import=./dev/register-typescript.mjs',
];

/** As in the systemd example. */
export const RELEASE_ARGUMENTS = ['--heap-growing-percent=30'];
export const RELEASE_VARIABLES = { MALLOC_MMAP_THRESHOLD_: '98304' };

export function createSourceEntry(path: string): ServerEntry {
  return { nodeArguments: [...TYPESCRIPT_ARGUMENTS, path] };
}

/** A server in a child process that can be stopped and started again with the same settings. */
export class ServerProcess {
  /** Where clients reach it, which is its proxy if it has one. */
  readonly url: string;
  readonly directUrl: string;
  /** The output of every run so far. */
  readonly logLines: string[] = [];
  /** The last output of each run that ended without a call to `stop`. */
  readonly crashLogs: string[] = [];
  private readonly entry: ServerEntry;
  private readonly environment: Record<string, string>;
  private child?: ResultPromise;
  private isStopRequested = false;

  constructor(entry: ServerEntry, environment: Record<string, string>) {
    this.entry = entry;
    this.environment = environment;
    this.directUrl = `http://127.0.0.1:${environment.PORT}`;
    this.url = environment.PUBLIC_URL ?? this.directUrl;
  }

  get pid() {
    return this.child?.pid;
  }

  /** Resolves once the server is ready. If it exits first, rejects with its `exitCode` and `output`. */
  async start() {
    const firstLineIndex = this.logLines.length;
    const getOutput = () => this.logLines.slice(firstLineIndex).join('\n');
    const child = execa(process.execPath, this.entry.nodeArguments, {
      cwd: this.entry.cwd,
      // Inheriting the environment could point the server at a real bucket or mail server.
      extendEnv: false,
      env: {
        PATH: process.env.PATH,
        ...RELEASE_VARIABLES,
        ...this.environment,
      },
      all: true,
      buffer: false,
      reject: false,
      forceKillAfterDelay: false,
    });
    this.child = child;
    this.isStopRequested = false;
    createInterface(child.all).on('line', line => this.logLines.push(line));

    let exit: { exitCode?: number } | undefined;
    child.then(result => {
      exit = result;
      if (!this.isStopRequested) {
        this.crashLogs.push(this.logLines.slice(-30).join('\n'));
      }
    });
    await waitUntil(() => exit ?? STARTED_PATTERN.test(getOutput()));
    if (exit) {
      throw Object.assign(
        new Error(`The server exited during startup: ${getOutput()}`),
        {
          exitCode: exit.exitCode,
          output: getOutput(),
        },
      );
    }
  }

  /** Returns the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.isStopRequested = true;
    this.child?.kill(signal);
    return (await this.child)?.exitCode;
  }

  findLogLines(text: string) {
    return this.logLines.filter(line => line.includes(text));
  }
}
