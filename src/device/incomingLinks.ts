export interface IncomingLinks {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null | undefined>;
  /** Reports URLs opened while the app runs. Returns the function that unsubscribes. */
  subscribe(listener: (url: string) => void): () => void;
}
