import { randomUUID } from 'node:crypto';
import { Logger } from '@nestjs/common';
import { describe, expect, test, vi } from 'vitest';
import { createLocalBilling } from '../../dev/device/localBilling.ts';
import { LocalStore } from '../../dev/server/local-store/local-store.ts';
import {
  createLocalVerifier,
  createNotification,
} from '../../dev/server/local-store/local-verifier.ts';
import { describePushContract } from '../contracts/push-contract.ts';
import {
  describeBillingContract,
  describeVerifierContract,
  type StoreSandbox,
} from '../contracts/store-contracts.ts';
import { getBody } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const SHEET_CHOICES = {
  purchased: 'Approve',
  pending: 'Leave pending',
  declined: 'Decline',
  cancelled: 'Cancel',
};

const server = await startTestServer();
const store = server.app.get(LocalStore);

function createLocalSandbox(): StoreSandbox {
  const storeAccountId = randomUUID();
  let choice = SHEET_CHOICES.purchased;
  return {
    billing: createLocalBilling(server.url, async () => choice, storeAccountId),
    verifier: createLocalVerifier(store),
    setSheetOutcome(status) {
      choice = SHEET_CHOICES[status];
    },
    async approvePendingPurchase() {
      const [{ id }] = await store.listTransactions(storeAccountId);
      await store.applyEvent(id, 'approve');
    },
    applyEvent: async (id, event) =>
      createNotification(await store.applyEvent(id, event)),
  };
}

describeBillingContract(createLocalSandbox);
describeVerifierContract(createLocalSandbox);
describePushContract({
  sender: server.outbox,
  registerDevice: randomUUID,
  listDeliveries: token => server.outbox.listItems(token),
});

test('of two members on one store account, only the buyer gets Premium', async () => {
  const { billing } = createLocalSandbox();
  const [buyer, otherMember] = await server.createUsers(2);
  await billing.purchase('premium_monthly', buyer.id);
  const premiumFlags = [];
  for (const member of [otherMember, buyer]) {
    const [transactionId] = await billing.restore(member.id);
    await member.post('/purchases', { transactionId });
    premiumFlags.push((await getBody(member.get('/me'))).premium);
  }

  expect(premiumFlags).toEqual([false, true]);
});

describe('an error report', () => {
  const report = {
    errorName: 'TypeError',
    routeName: 'Stash',
    platform: 'ios',
    appVersion: '1.1.0',
    isFatal: true,
    positions: ['1:2048'],
  };

  test('is written to the log', async () => {
    const logWarning = vi.spyOn(Logger.prototype, 'warn').mockReturnValueOnce();
    await getBody(server.guest.post('/error-reports', report));
    expect(logWarning).toHaveBeenCalledWith(report);
  });

  test('is refused with free text in it', async () => {
    expect(
      (
        await server.guest.post('/error-reports', {
          ...report,
          errorName: 'Harbor\nyoke',
        })
      ).status,
    ).toBe(400);
  });
});
