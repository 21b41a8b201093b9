import type { Config } from '../config/config.ts';

export class InferenceClient {
  constructor(private readonly config: Config) {}
}
