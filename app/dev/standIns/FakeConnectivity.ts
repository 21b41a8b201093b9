import { type AxiosAdapter, AxiosError } from 'axios';
import { createEmitter } from '../../src/helpers/emitter.helper';
import type { Connectivity } from '../../src/types/device.type';

export class FakeConnectivity implements Connectivity {
  private readonly changes = createEmitter();
  private isConnected = true;

  readonly subscribe = this.changes.subscribe;
  readonly isOnline = (): boolean => this.isConnected;

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.changes.emit();
  }

  /** Returns an adapter whose requests fail while offline. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return config =>
      this.isConnected
        ? adapter(config)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
          );
  }
}
