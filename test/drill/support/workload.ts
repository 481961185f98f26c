import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { TestUser } from '../../support/api-client.ts';
import { routeUserTo, type Deployment } from '../../support/deployment.ts';
import {
  buildProjectRequest,
  buildProjectYarn,
} from '../../support/project-fixtures.ts';
import type { ServerProcess } from '../../support/server-process.ts';
import { buildStashYarn } from '../../support/stash-fixtures.ts';
import { connectSocket } from '../../support/test-socket.ts';

export const STASH_SKEINS = 100;

const RETRY_TIMEOUT_MS = 120_000;
const RETRY_DELAY_MS = 50;
// A user's last publish of the hour is kept for a clip.
const ROUNDS_PER_USER = RATE_LIMITS.publishes.maxCount - 1;

interface WorkloadOptions {
  deployment: Deployment;
  servers: ServerProcess[];
  /** Every user writes to these records, so that their counters are contended. */
  targets: {
    username: string;
    projectId: string;
    videoId: string;
    kalId: string;
  };
  files: { photo: Buffer; clip: Buffer };
}

/** A reply that a retry cannot fix, which fails the drill. */
class RefusalError extends Error {}

function checkResponse({ status, body }) {
  if (status >= 400) {
    const ErrorClass = status === 503 ? Error : RefusalError;
    throw new ErrorClass(
      `Request failed with status ${status}: ${JSON.stringify(body)}`,
    );
  }
  return body;
}

/** Acts as the app does: it sends each request, with the same id, until a process acknowledges it. */
export class Workload {
  /** The ids in the acknowledgements, by table name. */
  readonly acknowledgedIds: Record<string, string[]> = {};
  /** Attempts that reached a process and got no answer or a 503, so they may have been committed. */
  interruptedCount = 0;
  readonly options: WorkloadOptions;
  private attemptCount = 0;
  private isStopped = false;

  constructor(options: WorkloadOptions) {
    this.options = options;
  }

  /** Resolves after `stop`, once every request has been acknowledged. */
  async run(clientCount: number) {
    const runClient = async (_: unknown, clientIndex: number) => {
      while (!this.isStopped) {
        // Clips from every client would arrive faster than one worker transcodes them.
        await this.runSession({ hasClip: clientIndex === 0 });
      }
    };
    await Promise.all(Array.from({ length: clientCount }, runClient));
  }

  stop() {
    this.isStopped = true;
  }

  private async runSession({ hasClip }) {
    const { deployment, targets, files } = this.options;
    const user = await this.retryOnServers(deployment.createUser);
    await this.sendRequest(user, client =>
      client.post(`/kals/${targets.kalId}/join`),
    );
    await this.sendRequest(user, client =>
      client.put(`/projects/${targets.projectId}/like`),
    );
    await this.sendRequest(user, client =>
      client.put(`/videos/${targets.videoId}/like`),
    );
    const yarn = await this.createRecord(
      user,
      'stash_yarns',
      '/stash',
      buildStashYarn({ skeins: STASH_SKEINS }),
    );
    const conversation = await this.createRecord(
      user,
      'conversations',
      '/conversations',
      { username: targets.username },
    );
    if (hasClip) {
      const { url } = await this.sendRequest(user, client =>
        client.uploadFile('/media', files.clip, 'clip.mp4'),
      );
      await this.createRecord(user, 'videos', '/videos', { url });
    }
    for (let round = 1; round <= ROUNDS_PER_USER; round++) {
      await this.publishProject(user, yarn);
      await this.buyTokens(user);
      await this.createRecord(
        user,
        'gift_sends',
        `/videos/${targets.videoId}/gifts`,
        { giftItemId: 'yarn-ball' },
      );
      await this.sendMessage(user, { conversationId: conversation.id });
      await this.sendMessage(user, { kalId: targets.kalId });
      await this.createRecord(
        user,
        'comments',
        `/projects/${targets.projectId}/comments`,
        { body: 'Lovely' },
      );
      await this.createRecord(
        user,
        'milestones',
        `/kals/${targets.kalId}/milestones`,
        { percent: round * 10 },
      );
    }
  }

  /** Uses one skein of `yarn`. */
  private async publishProject(user: TestUser, yarn) {
    const photo = await this.sendRequest(user, client =>
      client.uploadFile('/media', this.options.files.photo, 'photo.jpg'),
    );
    const request = await buildProjectRequest(user, {
      photoUrls: [photo.url],
      yarns: [
        buildProjectYarn({
          stashYarnId: yarn.id,
          yardsNeeded: yarn.yardsPerSkein,
        }),
      ],
      deductFromStash: true,
    });
    await this.createRecord(user, 'projects', '/projects', request);
  }

  private async buyTokens(user: TestUser) {
    const transactionId = `tokens_50:${user.id}:${randomUUID()}`;
    const purchase = await this.sendRequest(user, client =>
      client.post('/purchases', { transactionId }),
    );
    this.recordAcknowledgement('purchases', purchase.id);
  }

  private async sendMessage(user: TestUser, thread: object) {
    const request = { ...thread, id: randomUUID(), body: 'One more row' };
    const message = await this.retryOnServers(async server => {
      const { socket, close } = await connectSocket(user, server.url);
      const result = await socket
        .timeout(10_000)
        .emitWithAck('message:send', request)
        .finally(close);
      if (result.error) {
        const ErrorClass =
          result.error.code === 'unavailable' ? Error : RefusalError;
        throw new ErrorClass(
          `message:send failed with code ${result.error.code}`,
        );
      }
      return result.message;
    });
    this.recordAcknowledgement('messages', message.id);
  }

  private async createRecord(
    user: TestUser,
    tableName: string,
    path: string,
    fields: object,
  ) {
    const request = { ...fields, id: randomUUID() };
    const record = await this.sendRequest(user, client =>
      client.post(path, request),
    );
    this.recordAcknowledgement(tableName, record.id);
    return record;
  }

  private recordAcknowledgement(tableName: string, id: string) {
    (this.acknowledgedIds[tableName] ??= []).push(id);
  }

  private sendRequest(
    user: TestUser,
    send: (client: TestUser) => ReturnType<TestUser['get']>,
  ) {
    return this.retryOnServers(server =>
      send(routeUserTo(server, user)).then(checkResponse),
    );
  }

  /** Takes the servers in turn, as a load balancer does. */
  private async retryOnServers<Result>(
    attempt: (server: ServerProcess) => Promise<Result>,
  ) {
    const { servers } = this.options;
    const deadline = Date.now() + RETRY_TIMEOUT_MS;
    for (let failureCount = 0; ; failureCount++) {
      try {
        return await attempt(servers[this.attemptCount++ % servers.length]);
      } catch (error) {
        if (error instanceof RefusalError || Date.now() > deadline) {
          throw error;
        }
        const isConnectionRefused =
          error.cause?.code === 'ECONNREFUSED' ||
          error.type === 'TransportError';
        this.interruptedCount += isConnectionRefused ? 0 : 1;
        await setTimeout(failureCount === 0 ? 0 : RETRY_DELAY_MS);
      }
    }
  }
}
