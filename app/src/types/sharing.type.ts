/** Android's share sheet. */
export type Sharing = {
  shareText: (text: string) => Promise<void>;
};
