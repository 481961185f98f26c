export interface Sharing {
  shareLink(link: { title: string; url: string }): Promise<void>;
}
