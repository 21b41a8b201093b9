import type { SeedContext } from './seedContext.ts';

export async function seedDiary(_context: SeedContext): Promise<void> {}
