import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import Fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import { Database } from './core/database/database.ts';
import { requestDurations } from './core/http/request-log.ts';
import { CostlyWork } from './core/work/costly-work.ts';
import { RealtimeGateway } from './realtime/realtime.gateway.ts';

function createRegistry(app: NestFastifyApplication): Registry {
  const registry = new Registry();
  const pool = app.get(Database).$client;
  const queues = Object.values(app.get(CostlyWork).queues);
  const { sockets } = app.get(RealtimeGateway).server.sockets;
  const metrics = [
    requestDurations,
    new Gauge({
      name: 'woolgather_database_connections',
      help: 'Connections of the pool, and the queries that wait for one',
      labelNames: ['state'],
      registers: [],
      collect() {
        this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
        this.set({ state: 'idle' }, pool.idleCount);
        this.set({ state: 'waiting' }, pool.waitingCount);
      },
    }),
    new Gauge({
      name: 'woolgather_costly_tasks',
      help: 'Members whose costly work is running or waiting',
      labelNames: ['queue', 'state'],
      registers: [],
      collect() {
        for (const { name, runningCount, waitingCount } of queues) {
          this.set({ queue: name, state: 'running' }, runningCount);
          this.set({ queue: name, state: 'waiting' }, waitingCount);
        }
      },
    }),
    new Gauge({
      name: 'woolgather_sockets',
      help: 'Connected apps',
      registers: [],
      collect() {
        this.set(sockets.size);
      },
    }),
  ];
  metrics.forEach(metric => registry.registerMetric(metric));
  collectDefaultMetrics({ register: registry });
  return registry;
}

/** Listens on a port of its own, which the proxy does not pass on. A process without the API has it too. */
export async function serveMetrics(
  app: NestFastifyApplication,
  host: string,
  port: number,
): Promise<void> {
  const registry = createRegistry(app);
  await Fastify()
    .get('/metrics', (_request, reply) => {
      reply.type(registry.contentType);
      return registry.metrics();
    })
    .listen({ host, port });
}
