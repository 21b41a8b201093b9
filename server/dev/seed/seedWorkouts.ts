import type { SeedContext } from './seedContext.ts';

export async function seedWorkouts(_context: SeedContext): Promise<void> {}
