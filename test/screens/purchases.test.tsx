import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { throwError } from '../memory-api/state';
import { launchApp, pressControl } from './support/launch-app';
import { createTestDevice } from './support/test-device';

const PLANS = [
  {
    id: 'premium_monthly',
    displayPrice: '6,00 €',
    priceMicros: 6_000_000,
    currency: 'EUR',
  },
  {
    id: 'premium_yearly',
    displayPrice: '54,00 €',
    priceMicros: 54_000_000,
    currency: 'EUR',
  },
];

let server;
let session;
let billing;
let submitPurchase;

function createBilling() {
  const unfinishedIds = new Set();
  return {
    getProducts: async () => PLANS,
    purchase: jest.fn(async () => {
      unfinishedIds.add('paid');
      return { status: 'purchased', transactionId: 'paid' };
    }),
    restore: jest.fn(async () => []),
    getUnfinished: async () => [...unfinishedIds],
    finish: jest.fn(async id => unfinishedIds.delete(id)),
    subscribe: () => () => {},
  };
}

beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
  billing = createBilling();
  submitPurchase = jest.fn(({ viewer, body }) => {
    viewer.user.premium = true;
    return body;
  });
  server.routes['POST /purchases'] = submitPurchase;
  server.routes['GET /membership'] = () => ({ acceptsPurchases: true });
});

async function openPremium() {
  await launchApp(server, {
    session,
    path: 'settings',
    device: { ...createTestDevice(), billing },
  });
  await pressControl(/^Premium/);
}

function refuseNextSubmission(status, code, message) {
  submitPurchase.mockImplementationOnce(() =>
    throwError(status, code, message),
  );
}

test('plans show the store’s prices and the saving', async () => {
  await openPremium();
  expect(await screen.findByText('€4.50 a month · save 25%')).toBeOnTheScreen();
  expect(screen.getByText('Subscribe for 54,00 € a year')).toBeOnTheScreen();
});

test('a build without a store says that buying is unavailable', async () => {
  billing = null;
  await openPremium();
  expect(await screen.findByText('Buying is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

test('nothing is sold while the server has no verifier', async () => {
  server.routes['GET /membership'] = () => ({ acceptsPurchases: false });
  await openPremium();
  expect(await screen.findByText('Buying is unavailable')).toBeOnTheScreen();
  expect(screen.queryByText(/^Subscribe/)).toBeNull();
});

test.each([
  ['cancelled', /^Subscribe/],
  ['declined', 'Payment declined'],
  ['pending', 'Waiting for approval'],
])('a %s purchase submits nothing', async (status, expectedText) => {
  billing.purchase.mockResolvedValue({ status });
  await openPremium();
  await pressControl(/^Subscribe/);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(billing.purchase).toHaveBeenCalledWith(
    'premium_yearly',
    session.user.id,
  );
  expect(submitPurchase).not.toHaveBeenCalled();
});

test('a purchase that could not be credited is finished at the next launch', async () => {
  refuseNextSubmission(503, 'unavailable', 'Try again soon');
  await openPremium();
  await pressControl(/^Subscribe/);
  await screen.findByText('Your payment went through');
  expect(billing.finish).not.toHaveBeenCalled();

  screen.unmount();
  await openPremium();
  await waitFor(() => expect(billing.finish).toHaveBeenCalledWith('paid'));
  expect(await screen.findByText('Manage or cancel')).toBeOnTheScreen();
});

test('restoring a subscription starts Premium', async () => {
  billing.restore.mockResolvedValue(['earlier']);
  await openPremium();
  await pressControl('Restore purchases');
  expect(await screen.findByText('Manage or cancel')).toBeOnTheScreen();
});

test('restoring another account’s subscription says why not, and leaves it unfinished', async () => {
  billing.restore.mockResolvedValue(['earlier']);
  refuseNextSubmission(
    409,
    'purchase_other_account',
    'This belongs to another account',
  );
  await openPremium();
  await pressControl('Restore purchases');
  expect(
    await screen.findByText('This belongs to another account'),
  ).toBeOnTheScreen();
  expect(billing.finish).not.toHaveBeenCalled();
});

test('a pending purchase is remembered at the next launch, and not offered again', async () => {
  billing.purchase.mockResolvedValue({ status: 'pending' });
  await openPremium();
  await pressControl(/^Subscribe/);
  await screen.findByText('Waiting for approval');

  screen.unmount();
  await openPremium();
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeDisabled();
});
