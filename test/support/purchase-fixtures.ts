import { getBody, type ApiClient, type TestUser } from './api-client.ts';

/** Pays in the local store without telling the server. Returns the transaction id. */
export async function createStoreTransaction(
  user: TestUser,
  productId: string,
  state = 'purchased',
): Promise<string> {
  const { transactionId } = await getBody(
    user.post('/dev/store/purchases', { userId: user.id, productId, state }),
  );
  return transactionId;
}

/** Pays, has the server credit the purchase and finishes it, as the app does. Returns the transaction id. */
export async function buyProduct(user: TestUser, productId: string) {
  const transactionId = await createStoreTransaction(user, productId);
  await getBody(user.post('/purchases', { transactionId }));
  await getBody(user.post('/dev/store/finish', { transactionId }));
  return transactionId;
}

/** Resolves once the server has been notified. */
export async function sendStoreEvent(
  client: ApiClient,
  transactionId: string,
  event: string,
) {
  await getBody(client.post('/dev/store/events', { transactionId, event }));
}

export async function getBalance(user: ApiClient): Promise<number> {
  return (await getBody(user.get('/wallet'))).balance;
}
