import type { Sharing } from '../../src/types/sharing.type';

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
