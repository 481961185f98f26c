import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@woolgather/domain/billing/products';
import { describe, expect, test } from 'vitest';
import type {
  PurchaseVerifier,
  StoreNotification,
} from '../../server/src/billing/purchase-verifier.ts';
import type { Billing, PurchaseOutcome } from '../../src/device/billing.ts';

/** A store's sandbox with a new store account, and the means to act as its customer and as the store. */
export interface StoreSandbox {
  billing: Billing;
  verifier: PurchaseVerifier;
  /** Decides how the next payment sheet ends. */
  setSheetOutcome(status: PurchaseOutcome['status']): void;
  approvePendingPurchase(): Promise<void>;
  /** Resolves to the notification that the store sends about the event. */
  applyEvent(
    transactionId: string,
    event: 'renew' | 'cancel' | 'refund',
  ): Promise<StoreNotification>;
}

type CreateSandbox = () => StoreSandbox | Promise<StoreSandbox>;

const [MEMBER_ID, OTHER_MEMBER_ID] = [randomUUID(), randomUUID()];

async function buyProduct(
  sandbox: StoreSandbox,
  productId,
  accountId = MEMBER_ID,
) {
  sandbox.setSheetOutcome('purchased');
  return (await sandbox.billing.purchase(productId, accountId)).transactionId;
}

export function describeBillingContract(createSandbox: CreateSandbox) {
  describe('the Billing contract', () => {
    test('each product has a price', async () => {
      const products = await (
        await createSandbox()
      ).billing.getProducts(PRODUCT_IDS);
      const pricedProducts = products.filter(
        ({ displayPrice, priceMicros, currency }) =>
          /\d/.test(displayPrice) &&
          priceMicros > 0 &&
          /^[A-Z]{3}$/.test(currency),
      );
      expect(pricedProducts.map(({ id }) => id).sort()).toEqual(
        [...PRODUCT_IDS].sort(),
      );
    });

    test.each(['cancelled', 'declined', 'pending'] as const)(
      'a %s payment leaves nothing to deliver',
      async status => {
        const { billing, setSheetOutcome } = await createSandbox();
        setSheetOutcome(status);
        expect(await billing.purchase('tokens_50', MEMBER_ID)).toEqual({
          status,
        });
        expect(await billing.getUnfinished(MEMBER_ID)).toEqual([]);
      },
    );

    test('a purchase is unfinished until it is finished, which can be repeated', async () => {
      const sandbox = await createSandbox();
      const id = await buyProduct(sandbox, 'tokens_50');
      expect(await sandbox.billing.getUnfinished(MEMBER_ID)).toEqual([id]);
      await sandbox.billing.finish(id);
      await sandbox.billing.finish(id);
      expect(await sandbox.billing.getUnfinished(MEMBER_ID)).toEqual([]);
    });

    test('a subscriber hears of a purchase that is approved later', async () => {
      const { billing, setSheetOutcome, approvePendingPurchase } =
        await createSandbox();
      const announcement = new Promise(resolve => billing.subscribe(resolve));
      setSheetOutcome('pending');
      await billing.purchase('tokens_50', MEMBER_ID);
      await Promise.all([approvePendingPurchase(), announcement]);
      expect(await billing.getUnfinished(MEMBER_ID)).toHaveLength(1);
    });

    test('restoring finds the subscription and no token pack', async () => {
      const sandbox = await createSandbox();
      await buyProduct(sandbox, 'tokens_50');
      const id = await buyProduct(sandbox, 'premium_monthly');
      expect(await sandbox.billing.restore(MEMBER_ID)).toEqual([id]);
    });

    test('two members on one store account restore the same subscription', async () => {
      const sandbox = await createSandbox();
      const id = await buyProduct(sandbox, 'premium_monthly');
      expect(await sandbox.billing.restore(OTHER_MEMBER_ID)).toEqual([id]);
    });
  });
}

export function describeVerifierContract(createSandbox: CreateSandbox) {
  describe('the PurchaseVerifier contract', () => {
    async function createPurchase(productId) {
      const sandbox = await createSandbox();
      const { verifier, applyEvent } = sandbox;
      const transaction = await verifier.verifyTransaction(
        await buyProduct(sandbox, productId),
      );
      const verifyAfterEvent = async event =>
        verifier.verifyTransaction(
          await verifier.decodeNotification(
            await applyEvent(transaction.id, event),
          ),
        );
      return { sandbox, verifier, transaction, verifyAfterEvent };
    }

    test('an unknown transaction is not verified', async () => {
      expect(
        await (await createSandbox()).verifier.verifyTransaction(randomUUID()),
      ).toBeNull();
    });

    test('a notification without the store’s credentials is not decoded', async () => {
      const { verifier, transaction } = await createPurchase('tokens_50');
      expect(
        await verifier.decodeNotification({
          headers: {},
          body: { transactionId: transaction.id },
        }),
      ).toBeNull();
    });

    test('a token pack names its product and its buyer', async () => {
      expect((await createPurchase('tokens_50')).transaction).toMatchObject({
        productId: 'tokens_50',
        quantity: 1,
        state: 'purchased',
        accountId: MEMBER_ID,
        subscription: null,
      });
    });

    test('acknowledging can be repeated', async () => {
      const { verifier, transaction } = await createPurchase('tokens_50');
      await verifier.acknowledgeTransaction(transaction.id);
      await expect(
        verifier.acknowledgeTransaction(transaction.id),
      ).resolves.toBeUndefined();
    });

    test('a refund is signed later than its purchase', async () => {
      const { transaction, verifyAfterEvent } =
        await createPurchase('tokens_50');
      const { state, signedAt } = await verifyAfterEvent('refund');
      expect(state).toBe('refunded');
      expect(signedAt.getTime()).toBeGreaterThan(
        transaction.signedAt.getTime(),
      );
    });

    test('a renewal is a new transaction of the same subscription', async () => {
      const { transaction, verifyAfterEvent } =
        await createPurchase('premium_monthly');
      const renewal = await verifyAfterEvent('renew');
      expect(renewal.id).not.toBe(transaction.id);
      expect(renewal).toMatchObject({
        accountId: MEMBER_ID,
        subscription: { id: transaction.subscription.id },
      });
      expect(renewal.subscription.expiresAt.getTime()).toBeGreaterThan(
        transaction.subscription.expiresAt.getTime(),
      );
    });

    test('a cancelled subscription runs to the end of its period', async () => {
      const { transaction, verifyAfterEvent } =
        await createPurchase('premium_monthly');
      expect((await verifyAfterEvent('cancel')).subscription).toEqual({
        ...transaction.subscription,
        renewalPlanId: null,
      });
    });

    test('a second member on the store account is named by their own purchase', async () => {
      const { sandbox, verifier } = await createPurchase('tokens_50');
      const id = await buyProduct(sandbox, 'tokens_50', OTHER_MEMBER_ID);
      expect((await verifier.verifyTransaction(id)).accountId).toBe(
        OTHER_MEMBER_ID,
      );
    });

    test('a subscription that a second member restores still names the first', async () => {
      const { sandbox, verifier } = await createPurchase('premium_monthly');
      const [id] = await sandbox.billing.restore(OTHER_MEMBER_ID);
      expect((await verifier.verifyTransaction(id)).accountId).toBe(MEMBER_ID);
    });
  });
}
