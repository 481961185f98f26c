export interface WakeLock {
  /** Keeps the screen on until every caller has called the function that it got. */
  acquire(): () => void;
}
