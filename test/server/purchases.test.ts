import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { LocalStore } from '../../dev/server/local-store/local-store.ts';
import { PurchaseVerifier } from '../../server/src/billing/purchase-verifier.ts';
import { runTransaction } from '../../server/src/core/database/transactions.ts';
import { environmentSchema } from '../../server/src/environment.ts';
import { createReleaseServer } from '../../server/src/release-server.ts';
import { users } from '../../server/src/users/users.table.ts';
import { WalletService } from '../../server/src/wallet/wallet.service.ts';
import { registerUser } from '../support/api-client.ts';
import { getReleaseEnvironment } from '../support/operator.ts';
import {
  buyProduct,
  createStoreTransaction,
  getBalance,
  sendStoreEvent,
} from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

// One test causes an error that the server would log.
const server = await startTestServer({ settings: { logLevel: 'silent' } });
const store = server.app.get(LocalStore);
const verifier = server.app.get(PurchaseVerifier);

function submitPurchase(user, transactionId) {
  return user.post('/purchases', { transactionId });
}

function spendTokens(user, tokenCount, afterSpending = () => {}) {
  return runTransaction(server.database, async transaction => {
    await server.app.get(WalletService).spendTokens(transaction, {
      userId: user.id,
      tokenCount,
      referenceId: randomUUID(),
    });
    afterSpending();
  });
}

async function expectRefusal(user, transactionId, code) {
  expect(await submitPurchase(user, transactionId)).toMatchObject({
    status: 409,
    body: { code },
  });
  expect(await getBalance(user)).toBe(0);
  expect((await user.get('/me')).body.premium).toBe(false);
}

/** Makes the verifier keep giving the store's present answer, with `changes` applied. */
async function mockStoreAnswer(transactionId, changes = {}) {
  const answer = await store.findTransaction(transactionId);
  vi.spyOn(verifier, 'verifyTransaction').mockResolvedValue({
    ...answer,
    ...changes,
  });
}

describe('crediting a token pack', () => {
  test('a new wallet is empty', async () => {
    expect(await getBalance(await server.createUser())).toBe(0);
  });

  test('an unverified user can buy', async () => {
    const user = await server.createUser({ verified: false });
    const transactionId = await createStoreTransaction(user, 'tokens_200');
    expect((await submitPurchase(user, transactionId)).body).toMatchObject({
      userId: user.id,
      transactionId,
      productId: 'tokens_200',
      kind: 'tokens',
      tokensGranted: 200,
    });
    expect(await getBalance(user)).toBe(200);
  });

  test('the store names the product, not the request', async () => {
    const user = await server.createUser();
    const transactionId = await createStoreTransaction(user, 'tokens_50');
    await user.post('/purchases', { transactionId, productId: 'tokens_600' });
    expect(await getBalance(user)).toBe(50);
  });

  test('20 simultaneous submissions credit once', async () => {
    const user = await server.createUser();
    const transactionId = await createStoreTransaction(user, 'tokens_50');
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => submitPurchase(user, transactionId)),
    );
    expect(responses.map(({ status, body }) => [status, body.id])).toEqual(
      Array(20).fill([201, responses[0].body.id]),
    );
    expect(await getBalance(user)).toBe(50);
  });

  test('the quantity multiplies the pack', async () => {
    const user = await server.createUser();
    const transactionId = await createStoreTransaction(user, 'tokens_50');
    await mockStoreAnswer(transactionId, { quantity: 3 });
    await submitPurchase(user, transactionId);
    expect(await getBalance(user)).toBe(150);
  });

  test('a pending purchase is credited when the store approves it', async () => {
    const user = await server.createUser();
    const transactionId = await createStoreTransaction(
      user,
      'tokens_50',
      'pending',
    );
    await sendStoreEvent(user, transactionId, 'approve');
    expect(await getBalance(user)).toBe(50);
  });

  test('a credited purchase is acknowledged to the store', async () => {
    const acknowledgeTransaction = vi.spyOn(verifier, 'acknowledgeTransaction');
    const transactionId = await buyProduct(
      await server.createUser(),
      'tokens_50',
    );
    await server.runJobs();
    expect(acknowledgeTransaction).toHaveBeenCalledWith(transactionId);
  });

  test('a submission during a store outage is credited afterwards', async () => {
    const user = await server.createUser();
    const transactionId = await createStoreTransaction(user, 'tokens_50');
    vi.spyOn(verifier, 'verifyTransaction').mockRejectedValueOnce(
      new Error('Simulated store outage'),
    );
    expect((await submitPurchase(user, transactionId)).status).toBe(503);
    await server.runJobs();
    expect(await getBalance(user)).toBe(50);
  });
});

describe.each(['tokens_50', 'premium_monthly'])(
  '%s earns nothing',
  productId => {
    test('with an invented id', async () => {
      await expectRefusal(
        await server.createUser(),
        `local-${productId}`,
        'purchase_unknown',
      );
    });

    test.each(['pending', 'cancelled'])('when it is %s', async state => {
      const user = await server.createUser();
      const transactionId = await createStoreTransaction(
        user,
        productId,
        state,
      );
      await expectRefusal(user, transactionId, `purchase_${state}`);
    });

    test('when it is replayed after a refund', async () => {
      const user = await server.createUser();
      const transactionId = await buyProduct(user, productId);
      await sendStoreEvent(user, transactionId, 'refund');
      await expectRefusal(user, transactionId, 'purchase_refunded');
    });

    test('when its refund is applied before an earlier answer of the store', async () => {
      const user = await server.createUser();
      const transactionId = await createStoreTransaction(user, productId);
      const earlierAnswer = await store.findTransaction(transactionId);
      await sendStoreEvent(user, transactionId, 'refund');
      await mockStoreAnswer(transactionId, earlierAnswer);
      await expectRefusal(user, transactionId, 'purchase_refunded');
    });

    test('for a second account', async () => {
      const transactionId = await buyProduct(
        await server.createUser(),
        productId,
      );
      await expectRefusal(
        await server.createUser(),
        transactionId,
        'purchase_other_account',
      );
    });

    test('for an account that submits it before the buyer', async () => {
      const buyer = await server.createUser();
      const transactionId = await createStoreTransaction(buyer, productId);
      await expectRefusal(
        await server.createUser(),
        transactionId,
        'purchase_other_account',
      );
      expect((await submitPurchase(buyer, transactionId)).status).toBe(201);
    });

    test('for a second account when the store names none and the first is deleted', async () => {
      const buyer = await server.createUser();
      const transactionId = await createStoreTransaction(buyer, productId);
      await mockStoreAnswer(transactionId, { accountId: null });
      await submitPurchase(buyer, transactionId);
      await server.database.delete(users).where(eq(users.id, buyer.id));
      await expectRefusal(
        await server.createUser(),
        transactionId,
        'purchase_other_account',
      );
    });
  },
);

describe('the release server', async () => {
  const { value: environment } = environmentSchema.validate({
    ...getReleaseEnvironment(server),
    LOG_LEVEL: 'silent',
  });
  const app = await createReleaseServer(environment);
  await app.listen(0, '127.0.0.1');
  afterAll(() => app.close());
  const user = await registerUser(await app.getUrl(), { verified: false });

  test('tells the app that buying is unavailable', async () => {
    expect((await user.get('/membership')).body.acceptsPurchases).toBe(false);
  });

  test.each(['tokens_50', 'premium_monthly'])(
    'credits nothing for %s from the local store',
    async productId => {
      await expectRefusal(
        user,
        await store.buyProduct(user.id, productId),
        'purchases_unavailable',
      );
    },
  );
});

describe('wallet', () => {
  test('simultaneous spending never overdraws it', async () => {
    const user = await server.createUser();
    await buyProduct(user, 'tokens_50');
    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => spendTokens(user, 20)),
    );
    expect(
      results.filter(({ reason }) => reason?.code === 'insufficient_tokens'),
    ).toHaveLength(3);
    expect(await getBalance(user)).toBe(10);
  });

  test('spending rolls back with the caller’s transaction', async () => {
    const user = await server.createUser();
    await buyProduct(user, 'tokens_50');
    const spending = spendTokens(user, 20, () => {
      throw new Error('Simulated failure');
    });
    await expect(spending).rejects.toThrow('Simulated failure');
    expect(await getBalance(user)).toBe(50);
  });

  test('a refund takes back only what remains, and the ledger records it', async () => {
    const user = await server.createUser();
    const transactionId = await buyProduct(user, 'tokens_50');
    await spendTokens(user, 30);
    await sendStoreEvent(user, transactionId, 'refund');
    expect(await getBalance(user)).toBe(0);
    expect((await user.get('/wallet/ledger')).body.items).toMatchObject([
      { reason: 'refund', amount: -20 },
      { reason: 'gift', amount: -30 },
      { reason: 'purchase', amount: 50 },
    ]);
  });

  test('a repeated refund notification leaves other packs alone', async () => {
    const user = await server.createUser();
    const transactionId = await buyProduct(user, 'tokens_50');
    await buyProduct(user, 'tokens_200');
    await sendStoreEvent(user, transactionId, 'refund');
    await sendStoreEvent(user, transactionId, 'refund');
    expect(await getBalance(user)).toBe(200);
  });

  test('a reversed refund returns what the refund took', async () => {
    const user = await server.createUser();
    const transactionId = await buyProduct(user, 'tokens_50');
    await spendTokens(user, 30);
    await sendStoreEvent(user, transactionId, 'refund');
    await mockStoreAnswer(transactionId, { state: 'purchased' });
    await submitPurchase(user, transactionId);
    expect(await getBalance(user)).toBe(20);
  });
});

test('the local store knows its transactions after a restart', async () => {
  const user = await server.createUser();
  const transactionId = await createStoreTransaction(user, 'tokens_50');
  const restartedStore = new LocalStore(server.databaseUrl, server.clock);
  const found = await restartedStore.findTransaction(transactionId);
  await restartedStore.onApplicationShutdown();
  expect(found).toMatchObject({ accountId: user.id, state: 'purchased' });
});
