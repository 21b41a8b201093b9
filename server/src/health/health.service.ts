import { Injectable } from '@nestjs/common';
import { HealthRepository } from './health.repository.ts';

@Injectable()
export class HealthService {
  constructor(private readonly healthRepository: HealthRepository) {}

  async checkHealth(): Promise<{ status: 'ok' }> {
    await this.healthRepository.pingDatabase();
    return { status: 'ok' };
  }
}
