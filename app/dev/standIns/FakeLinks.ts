import { createEmitter } from '../../src/helpers/emitter.helper';
import type { Links } from '../../src/types/device.type';

export class FakeLinks implements Links {
  private readonly incomingUrls = createEmitter<string>();
  /** What the app asked Android to open; `app-settings:` is its system settings page. */
  readonly openedUrls: string[] = [];
  initialUrl: string | null = null;

  readonly subscribeToUrls = this.incomingUrls.subscribe;
  readonly deliverUrl = this.incomingUrls.emit;
  readonly getInitialUrl = async (): Promise<string | null> => this.initialUrl;
  readonly openAppSettings = (): Promise<void> => this.openUrl('app-settings:');

  readonly openUrl = async (url: string): Promise<void> => {
    this.openedUrls.push(url);
  };
}
