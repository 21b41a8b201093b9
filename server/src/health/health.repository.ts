import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';

@Injectable()
export class HealthRepository {
  constructor(private readonly database: Database) {}

  async pingDatabase(): Promise<void> {
    await this.database.query('SELECT 1');
  }
}
