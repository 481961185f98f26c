import { Injectable } from '@nestjs/common';
import { MAX_KAL_MEMBERS } from '@woolgather/domain/kals/requests';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { KeyedLimiter } from '../core/work/keyed-limiter.ts';

/** For the writes that a crowd makes at once. However many wait for a KAL's lock, they use one connection. */
@Injectable()
export class KalTransactions {
  private readonly queue = new KeyedLimiter(1, MAX_KAL_MEMBERS);

  constructor(private readonly database: Database) {}

  runInTurn<Result>(
    kalId: string,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runTask(kalId, () => runTransaction(this.database, work));
  }
}
