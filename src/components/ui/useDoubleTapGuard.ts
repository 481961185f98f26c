import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Returns true for a moment after `subject` changes, during which a press is the second half of a double tap. */
export function useDoubleTapGuard(subject: unknown): boolean {
  const [shownSubject, setShownSubject] = useState(subject);
  const isGuarded = subject !== shownSubject;

  useEffect(() => {
    if (isGuarded) {
      const timer = setTimeout(
        () => setShownSubject(subject),
        DOUBLE_TAP_INTERVAL_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [subject, isGuarded]);

  return isGuarded;
}
