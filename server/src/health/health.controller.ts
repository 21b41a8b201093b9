import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/auth.decorators.ts';
import { HealthService } from './health.service.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly healthService: HealthService) {}

  @Public()
  @Get()
  checkHealth(): Promise<{ status: 'ok' }> {
    return this.healthService.checkHealth();
  }
}
