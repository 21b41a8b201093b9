import { HttpStatus, Injectable } from '@nestjs/common';
import { ApiException } from '../http/apiException.ts';
import { HealthRepository } from './health.repository.ts';

@Injectable()
export class HealthService {
  constructor(private readonly healthRepository: HealthRepository) {}

  async checkHealth(): Promise<{ status: 'ok' }> {
    try {
      await this.healthRepository.pingDatabase();
      return { status: 'ok' };
    } catch {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'database_unavailable',
        'the database did not answer',
      );
    }
  }
}
