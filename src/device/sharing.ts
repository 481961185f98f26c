export interface SharedLink {
  title: string;
  url: string;
  /** A JPEG as a data URI. */
  imageUri?: string;
}

export interface Sharing {
  /** Opens the system's share sheet. Resolves also when the user dismisses it. */
  shareLink(link: SharedLink): Promise<void>;
  copyText(text: string): void;
}
