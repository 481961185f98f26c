export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getThreadRoom(threadId: string): string {
  return `thread:${threadId}`;
}
