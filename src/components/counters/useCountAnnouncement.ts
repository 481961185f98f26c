import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns a function to call with each tap. A screen reader then reads the `description` that results from it. */
export function useCountAnnouncement(description: string): () => void {
  const isRequestedRef = useRef(false);

  useEffect(() => {
    if (isRequestedRef.current) {
      isRequestedRef.current = false;
      AccessibilityInfo.announceForAccessibility(description);
    }
  }, [description]);

  return () => {
    isRequestedRef.current = true;
  };
}
