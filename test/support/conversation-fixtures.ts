import { getBody, type TestUser } from './api-client.ts';
import type { TestServer } from './create-test-server.ts';
import { connectSocket } from './test-socket.ts';

export async function startConversation(
  starter: TestUser,
  recipient: TestUser,
): Promise<string> {
  const conversation = await getBody(
    starter.post('/conversations', { username: recipient.username }),
  );
  return conversation.id;
}

/** Sends over a socket of its own, and returns the stored message. */
export async function sendDirectMessage(
  sender: TestUser,
  recipient: TestUser,
  body: string,
) {
  const conversationId = await startConversation(sender, recipient);
  const socket = await connectSocket(sender);
  const { message, error } = await socket.sendMessage({ conversationId, body });
  socket.close();
  if (error) {
    throw new Error(`message:send failed with code ${error.code}`);
  }
  return message;
}

/** The sockets connect before the conversation exists, as those of two open apps do. */
export async function createChat(server: TestServer) {
  const [sender, recipient] = await server.createUsers(2);
  const senderSocket = await connectSocket(sender);
  const recipientSocket = await connectSocket(recipient);
  const conversationId = await startConversation(sender, recipient);
  const historyPath = `/conversations/${conversationId}/messages`;
  const sendMessage = (body: unknown, fields = {}) =>
    senderSocket.sendMessage({ conversationId, body, ...fields });
  return {
    sender,
    recipient,
    senderSocket,
    recipientSocket,
    conversationId,
    historyPath,
    sendMessage,
    /** Sends "Row 1" to "Row `count`". */
    sendMessages: (count: number) =>
      Promise.all(
        Array.from({ length: count }, (_value, index) =>
          sendMessage(`Row ${index + 1}`),
        ),
      ),
    listBodies: async (user: TestUser) =>
      (await user.get(`${historyPath}?limit=100`)).body.items.map(
        (item: { body: string }) => item.body,
      ),
    getConversation: async (user: TestUser) =>
      (await user.get(`/conversations/${conversationId}`)).body,
  };
}
