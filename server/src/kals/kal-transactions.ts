import { Injectable } from '@nestjs/common';
import { MAX_KAL_MEMBERS } from '@woolgather/domain/kals/requests';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { KeyedLimiter } from '../core/work/keyed-limiter.ts';

const CONNECTIONS_PER_KAL = 3;

/** For the writes that a crowd makes at once. Those that wait hold no connection. */
@Injectable()
export class KalTransactions {
  private readonly queue = new KeyedLimiter(
    CONNECTIONS_PER_KAL,
    MAX_KAL_MEMBERS,
  );

  constructor(private readonly database: Database) {}

  runInTurn<Result>(
    kalId: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runTask(kalId, () => runTransaction(this.database, work));
  }
}
