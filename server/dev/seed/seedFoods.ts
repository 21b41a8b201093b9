import type { INestApplication } from '@nestjs/common';

export async function seedFoods(_app: INestApplication): Promise<void> {}
