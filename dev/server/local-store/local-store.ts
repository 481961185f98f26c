import type { OnApplicationShutdown } from '@nestjs/common';
import type { ProductId } from '@woolgather/domain/billing/products';
import type { StoreTransaction } from '../../../server/src/billing/purchase-verifier.ts';
import type { Clock } from '../../../server/src/core/clock.ts';
import { NotFoundError } from '../../../server/src/core/errors.ts';
import type {
  ListedTransaction,
  StoreEvent,
} from '../../local-store-contract.ts';
import { AccountRepository } from './account-repository.ts';
import {
  StoreAccount,
  type AccountData,
  type TransactionData,
} from './store-account.ts';

function toListedTransaction(
  accountId: string,
  account: StoreAccount,
  transaction: TransactionData,
): ListedTransaction {
  const { id, productId, state, isFinished } = transaction;
  const subscription = account.findSubscription(transaction);
  return {
    id,
    accountId,
    productId,
    state,
    isFinished,
    subscription:
      subscription?.latestTransactionId === id
        ? {
            state: subscription.state,
            renewalPlanId: subscription.renewalPlanId,
            expiresAt: new Date(subscription.expiresAt).toISOString(),
          }
        : null,
    events: account.listEvents(transaction),
  };
}

/** Stands in for an app store. A user's own store account has their user id. */
export class LocalStore implements OnApplicationShutdown {
  private readonly repository: AccountRepository;

  constructor(
    databaseUrl: string,
    private readonly clock: Clock,
  ) {
    this.repository = new AccountRepository(databaseUrl);
  }

  /** Returns the id of the transaction. */
  buyProduct(
    userId: string,
    productId: ProductId,
    state: 'purchased' | 'pending' | 'cancelled' = 'purchased',
    storeAccountId: string = userId,
  ): Promise<string> {
    return this.repository.updateAccount(storeAccountId, data => {
      const transaction = this.openAccount(data).buyProduct(productId, state);
      transaction.userId ??= userId;
      return transaction.id;
    });
  }

  /** Returns the id of the transaction to notify the server about, which is a new one after `renew`. */
  applyEvent(transactionId: string, event: StoreEvent): Promise<string> {
    return this.updateTransaction(transactionId, (transaction, account) => {
      account.applyEvent(transaction, event);
      const subscription = account.findSubscription(transaction);
      return subscription && event === 'renew'
        ? subscription.latestTransactionId
        : transactionId;
    });
  }

  finishTransaction(transactionId: string): Promise<void> {
    return this.updateTransaction(transactionId, transaction => {
      transaction.isFinished = true;
    });
  }

  /** Newest first within each account. */
  async listTransactions(accountId?: string): Promise<ListedTransaction[]> {
    const rows = await this.repository.listAccounts(accountId);
    return rows.flatMap(({ id, data }) => {
      const account = this.openAccount(data);
      return data.transactions
        .map(transaction => toListedTransaction(id, account, transaction))
        .reverse();
    });
  }

  async findTransaction(
    transactionId: string,
  ): Promise<StoreTransaction | null> {
    const row = await this.repository.findByTransactionId(transactionId);
    if (!row) {
      return null;
    }
    const account = this.openAccount(row.data);
    const transaction = account.getTransaction(transactionId);
    const subscription = account.findSubscription(transaction);
    const purchase = row.data.transactions.findLast(
      ({ userId, subscriptionId }) =>
        userId && subscriptionId === transaction.subscriptionId,
    );
    return {
      id: transactionId,
      productId: transaction.productId,
      quantity: 1,
      state: transaction.state,
      accountId: transaction.userId ?? purchase?.userId ?? row.id,
      purchasedAt: new Date(transaction.purchasedAt),
      signedAt: row.changedAt,
      subscription: subscription
        ? {
            id: subscription.id,
            planId: subscription.planId,
            renewalPlanId: subscription.renewalPlanId,
            state: subscription.state,
            expiresAt: new Date(subscription.expiresAt),
          }
        : null,
    };
  }

  onApplicationShutdown(): Promise<void> {
    return this.repository.close();
  }

  private openAccount(data: AccountData): StoreAccount {
    return new StoreAccount(data, this.clock.now().getTime());
  }

  private async updateTransaction<Result>(
    transactionId: string,
    change: (transaction: TransactionData, account: StoreAccount) => Result,
  ): Promise<Result> {
    const row = await this.repository.findByTransactionId(transactionId);
    if (!row) {
      throw new NotFoundError(
        `The local store has no transaction ${transactionId}`,
      );
    }
    return this.repository.updateAccount(row.id, data => {
      const account = this.openAccount(data);
      return change(account.getTransaction(transactionId), account);
    });
  }
}
