import type { SharedFile, Sharing } from '../../src/types/sharing.type';

/** Copies text to the clipboard and downloads files. */
export class BrowserSharing implements Sharing {
  private readonly fileUrls: string[] = [];

  shareText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }

  async shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    this.fileUrls.push(link.href);
  }

  async deleteSharedFiles(): Promise<void> {
    this.fileUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  }
}
