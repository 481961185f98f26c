// The release server with stand-ins for the two vendors that it lacks. Plain JavaScript, since it runs in the installed release.
import { createReleaseServer } from '../../../server/dist/release-server.js';
import { runServer } from '../../../server/dist/run-server.js';

/** Accepts any id of the form `<product id>:<user id>:<nonce>`, so it has no state to lose in a kill. */
const purchaseVerifier = {
  async verifyTransaction(id) {
    const [productId, accountId] = id.split(':');
    const now = new Date();
    return {
      id,
      productId,
      accountId,
      quantity: 1,
      state: 'purchased',
      purchasedAt: now,
      signedAt: now,
      subscription: null,
    };
  },
  acknowledgeTransaction: async () => {},
  decodeNotification: async () => null,
};

const pushSender = { sendPush: async () => {} };

await runServer(environment =>
  createReleaseServer(environment, { purchaseVerifier, pushSender }),
);
