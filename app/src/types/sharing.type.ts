export type SharedFile = { name: string; mimeType: string; text: string };

/** Android's share sheet. Dismissing it is not an error. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** The file stays in the app's cache, because the receiving app may read it later. */
  shareFile: (file: SharedFile) => Promise<void>;
  deleteSharedFiles: () => Promise<void>;
};
