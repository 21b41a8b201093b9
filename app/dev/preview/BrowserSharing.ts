import type { Sharing } from '../../src/types/sharing.type';

export class BrowserSharing implements Sharing {
  shareText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }
}
