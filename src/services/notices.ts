/** A passing message for the user from code that has no screen. */
export interface Notice {
  message: string;
  tone?: 'success' | 'error';
}

const listeners = new Set<(notice: Notice) => void>();
const undeliveredNotices: Notice[] = [];

/** A notice posted before the first screen is held until there is a listener. */
export function postNotice(notice: Notice): void {
  if (listeners.size === 0) {
    undeliveredNotices.push(notice);
  }
  listeners.forEach(listener => listener(notice));
}

/** Returns the function that unsubscribes. */
export function subscribeToNotices(
  listener: (notice: Notice) => void,
): () => void {
  listeners.add(listener);
  undeliveredNotices.splice(0).forEach(notice => listener(notice));
  return () => {
    listeners.delete(listener);
  };
}
