import { execaNode, type ResultPromise } from 'execa';
import { lowerPriority } from '../../core/work/child-processes.ts';
import { resolveModuleUrl } from '../../core/work/module-urls.ts';
import type { RenderReply, RenderRequest } from './render-protocol.ts';

const STARTUP_TIMEOUT_MS = 120_000;
const PAGE_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

const MEMORY_LIMITS = [
  // 768 MB, in pages of 64 kB.
  '--wasm-max-mem-pages=12288',
  '--max-old-space-size=256',
];

const SCRIPT_URL = resolveModuleUrl('render-process', import.meta.url);

type RenderProcess = ResultPromise<{
  ipc: true;
  stdio: 'ignore';
  reject: false;
}>;

/** Renders one page at a time in a child process with limited time and memory. The process is reused until it idles. */
export class RenderSandbox {
  private child?: RenderProcess;
  private timer?: NodeJS.Timeout;

  /** Rejects if the process was stopped or killed, which says nothing about the file. */
  async renderPage(request: RenderRequest): Promise<RenderReply> {
    const isStarting = !this.child;
    const child = (this.child ??= this.startProcess());
    if (isStarting) {
      // Loading can take long on a busy machine, and must not count against the page.
      this.setTimer(STARTUP_TIMEOUT_MS, () => this.stop());
      await child.getOneMessage();
    }
    let hasTimedOut = false;
    this.setTimer(PAGE_TIMEOUT_MS, () => {
      hasTimedOut = true;
      this.stop();
    });
    try {
      const [reply] = await Promise.all([
        child.getOneMessage(),
        child.sendMessage(request),
      ]);
      this.setTimer(IDLE_TIMEOUT_MS, () => this.stop());
      return reply as RenderReply;
    } catch (error) {
      this.stop();
      if (hasTimedOut) {
        return { failure: 'too_complex' };
      }
      throw error;
    }
  }

  stop(): void {
    clearTimeout(this.timer);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private startProcess(): RenderProcess {
    const child = execaNode(SCRIPT_URL, {
      nodeOptions: [...process.execArgv, ...MEMORY_LIMITS],
      ipc: true,
      stdio: 'ignore',
      reject: false,
    });
    child.once('exit', () => {
      if (this.child === child) {
        this.child = undefined;
      }
    });
    return lowerPriority(child);
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
