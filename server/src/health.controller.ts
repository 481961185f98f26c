import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Access } from './access/access.decorators.ts';
import { Database } from './core/database/database.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Needs no database connection, so a busy pool or an outage does not get the process restarted. */
  @Get('live')
  @Access('guest')
  checkLiveness(): { status: 'ok' } {
    return { status: 'ok' };
  }

  @Get()
  @Access('guest')
  async checkHealth(): Promise<{ status: 'ok' }> {
    await this.database.execute(sql`select 1`);
    return { status: 'ok' };
  }
}
