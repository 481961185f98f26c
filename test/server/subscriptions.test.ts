import { addDays } from 'date-fns/addDays';
import { secondsInDay } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';
import { LocalStore } from '../../dev/server/local-store/local-store.ts';
import { createPremiumCommand } from '../../server/src/billing/grants.commands.ts';
import { GrantsService } from '../../server/src/billing/grants.service.ts';
import { PurchaseVerifier } from '../../server/src/billing/purchase-verifier.ts';
import { ApiClient } from '../support/api-client.ts';
import { runCommand } from '../support/operator.ts';
import { buyProduct, sendStoreEvent } from '../support/purchase-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const store = server.app.get(LocalStore);
const storeClient = new ApiClient(server.url, 'local-store');

async function createSubscriber(planId = 'premium_monthly') {
  const user = await server.createUser();
  return { user, transactionId: await buyProduct(user, planId) };
}

async function getMembership(user) {
  return (await user.get('/membership')).body;
}

async function getStoreExpiry(transactionId) {
  const { subscription } = await store.findTransaction(transactionId);
  return subscription.expiresAt.toISOString();
}

function postNotification(client, transactionId) {
  return client.post('/purchases/notifications', { transactionId });
}

describe('subscribing', () => {
  test('premiumUntil is the store’s expiry', async () => {
    const { user, transactionId } = await createSubscriber('premium_yearly');
    expect((await user.get('/me')).body).toMatchObject({
      premium: true,
      premiumUntil: await getStoreExpiry(transactionId),
    });
  });

  test('the buyer’s other devices are told', async () => {
    const user = await server.createUser();
    const socket = await connectSocket(user);
    await buyProduct(user, 'premium_monthly');
    const { items } = (await user.get('/purchases')).body;
    expect(await socket.waitForEvent('billing:changed')).toEqual({
      purchaseId: items[0].id,
    });
    socket.close();
  });

  test('restoring adds no time', async () => {
    const { user, transactionId } = await createSubscriber();
    const expected = await getMembership(user);
    await server.advanceClock(10 * secondsInDay, user);
    expect((await user.post('/purchases', { transactionId })).status).toBe(201);
    expect(await getMembership(user)).toEqual(expected);
  });

  test('a change to the yearly plan starts at once', async () => {
    const { user } = await createSubscriber();
    const transactionId = await buyProduct(user, 'premium_yearly');
    expect(await getMembership(user)).toMatchObject({
      premiumUntil: await getStoreExpiry(transactionId),
      subscription: { planId: 'premium_yearly' },
    });
  });

  test('a change to the monthly plan waits for the renewal', async () => {
    const { user } = await createSubscriber('premium_yearly');
    await buyProduct(user, 'premium_monthly');
    expect((await getMembership(user)).subscription).toMatchObject({
      planId: 'premium_yearly',
      renewalPlanId: 'premium_monthly',
    });
  });
});

describe('store notifications', () => {
  test('a renewal extends Premium and is listed as a purchase', async () => {
    const { user, transactionId } = await createSubscriber();
    await sendStoreEvent(user, transactionId, 'renew');
    await server.advanceClock(45 * secondsInDay, user);
    expect((await getMembership(user)).premium).toBe(true);
    expect((await user.get('/purchases')).body.items).toHaveLength(2);
  });

  test('a cancellation keeps the paid period', async () => {
    const { user, transactionId } = await createSubscriber();
    const { premiumUntil } = await getMembership(user);
    await sendStoreEvent(user, transactionId, 'cancel');
    expect(await getMembership(user)).toMatchObject({
      premium: true,
      premiumUntil,
      subscription: { renewalPlanId: null },
    });
  });

  test('a grace period keeps Premium past the paid period', async () => {
    const { user, transactionId } = await createSubscriber();
    await server.advanceClock(32 * secondsInDay, user);
    await sendStoreEvent(user, transactionId, 'grace');
    expect(await getMembership(user)).toMatchObject({
      premium: true,
      subscription: { state: 'grace' },
    });
  });

  test.each(['expire', 'refund'])('%s ends Premium at once', async event => {
    const { user, transactionId } = await createSubscriber();
    await sendStoreEvent(user, transactionId, event);
    expect((await user.get('/me')).body.premium).toBe(false);
  });

  test('a refund of an earlier subscription leaves the current one', async () => {
    const { user, transactionId } = await createSubscriber();
    await sendStoreEvent(user, transactionId, 'expire');
    await buyProduct(user, 'premium_monthly');
    await sendStoreEvent(user, transactionId, 'refund');
    expect((await getMembership(user)).premium).toBe(true);
  });

  test('a repeated renewal notification adds nothing', async () => {
    const { user, transactionId } = await createSubscriber();
    const renewalId = await store.applyEvent(transactionId, 'renew');
    await Promise.all([
      postNotification(storeClient, renewalId),
      postNotification(storeClient, renewalId),
    ]);
    expect((await getMembership(user)).premiumUntil).toBe(
      await getStoreExpiry(renewalId),
    );
    expect((await user.get('/purchases')).body.items).toHaveLength(2);
  });

  test('a renewal that is applied after the expiry does not restore Premium', async () => {
    const { user, transactionId } = await createSubscriber();
    const renewalId = await store.applyEvent(transactionId, 'renew');
    const answerAtRenewal = await store.findTransaction(renewalId);
    await sendStoreEvent(user, transactionId, 'expire');
    vi.spyOn(
      server.app.get(PurchaseVerifier),
      'verifyTransaction',
    ).mockResolvedValue(answerAtRenewal);
    expect((await postNotification(storeClient, renewalId)).status).toBe(204);
    expect((await getMembership(user)).premium).toBe(false);
  });

  test('one that the store did not send is refused', async () => {
    const { transactionId } = await createSubscriber();
    expect((await postNotification(server.guest, transactionId)).status).toBe(
      403,
    );
  });
});

describe('without a notification', () => {
  test('Premium lapses at its date', async () => {
    const { user } = await createSubscriber();
    await server.advanceClock(32 * secondsInDay, user);
    expect((await getMembership(user)).premium).toBe(false);
  });

  test('the sweep finds a renewal', async () => {
    const { user, transactionId } = await createSubscriber();
    await store.applyEvent(transactionId, 'renew');
    await server.advanceClock(32 * secondsInDay, user);
    await server.runSweeps();
    expect((await getMembership(user)).premium).toBe(true);
  });
});

describe('a second account that subscribes under the same subscription id', () => {
  async function subscribeAgain(firstTransactionId) {
    const { subscription } = await store.findTransaction(firstTransactionId);
    vi.spyOn(
      server.app.get(PurchaseVerifier),
      'verifyTransaction',
    ).mockImplementationOnce(async transactionId => {
      const answer = await store.findTransaction(transactionId);
      return {
        ...answer,
        subscription: { ...answer.subscription, id: subscription.id },
      };
    });
    return (await createSubscriber()).user;
  }

  test('gets Premium instead of the lapsed first account', async () => {
    const { user, transactionId } = await createSubscriber();
    await sendStoreEvent(user, transactionId, 'expire');
    const secondUser = await subscribeAgain(transactionId);
    expect(
      await Promise.all([user, secondUser].map(getMembership)),
    ).toMatchObject([{ premium: false }, { premium: true }]);
  });

  test('gets Premium after the first account is deleted', async () => {
    const { user, transactionId } = await createSubscriber();
    await user.delete('/me', { password: user.password });
    await server.runJobs();
    expect(
      (await getMembership(await subscribeAgain(transactionId))).premium,
    ).toBe(true);
  });

  test('is refused while the first account’s period runs', async () => {
    const { transactionId } = await createSubscriber();
    await expect(subscribeAgain(transactionId)).rejects.toThrow(
      'purchase_other_account',
    );
  });
});

describe('an operator’s grant', () => {
  const grants = server.app.get(GrantsService);

  test('of Premium is made from the command line, and listed as a purchase', async () => {
    const user = await server.createUser();
    await runCommand(server, createPremiumCommand, [
      'grant',
      user.username,
      '--days',
      '3660',
    ]);
    expect((await getMembership(user)).premium).toBe(true);
    expect((await user.get('/purchases')).body.items).toMatchObject([
      { productId: 'premium_grant', kind: 'subscription' },
    ]);
  });

  test('of Premium adds its days to the last one', async () => {
    const user = await server.createUser();
    const firstEnd = await grants.grantPremium(user.id, 30);
    const secondEnd = await grants.grantPremium(user.id, 1);
    expect(secondEnd).toEqual(addDays(firstEnd, 1));
  });

  test('of Premium ends when it is revoked', async () => {
    const user = await server.createUser();
    await grants.grantPremium(user.id, 30);
    await grants.revokePremium(user.id);
    expect((await getMembership(user)).premium).toBe(false);
  });

  test('of Premium leaves a subscription when it is revoked', async () => {
    const { user, transactionId } = await createSubscriber();
    await grants.grantPremium(user.id, 90);
    await grants.revokePremium(user.id);
    expect((await getMembership(user)).premiumUntil).toBe(
      await getStoreExpiry(transactionId),
    );
  });

  test('of Premium outlasts a refunded subscription', async () => {
    const { user, transactionId } = await createSubscriber();
    await grants.grantPremium(user.id, 90);
    await sendStoreEvent(user, transactionId, 'refund');
    expect((await getMembership(user)).premium).toBe(true);
  });

  test('of tokens is in the ledger, as is its revocation, which spares bought ones', async () => {
    const user = await server.createUser();
    await buyProduct(user, 'tokens_50');
    await grants.grantTokens(user.id, 25);
    await grants.revokeTokens(user.id);
    await expect(grants.revokeTokens(user.id)).rejects.toThrow(
      'no granted tokens',
    );
    expect((await user.get('/wallet/ledger')).body.items).toMatchObject([
      { reason: 'grant_revocation', amount: -25 },
      { reason: 'grant', amount: 25 },
      { reason: 'purchase', amount: 50 },
    ]);
  });
});
