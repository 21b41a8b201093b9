import type { SharedFile, Sharing } from '../../src/types/sharing.type';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  sharedFiles: SharedFile[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles = [];
  }
}
