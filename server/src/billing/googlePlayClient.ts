import type { Config } from '../config/config.ts';
import type { PlayClient } from './playClient.ts';

export function createGooglePlayClient(_config: Config): PlayClient {
  return {};
}
