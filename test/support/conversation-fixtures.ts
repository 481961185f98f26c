import { getBody, type TestUser } from './api-client.ts';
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
