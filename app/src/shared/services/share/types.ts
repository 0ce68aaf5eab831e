export type SharedFile = { name: string; mime: string } & (
  { text: string } | { base64: string }
);

export interface Sharing {
  shareFile(file: SharedFile): Promise<unknown>;
  shareLink(title: string, url: string): Promise<'shared' | 'copied'>;
}
