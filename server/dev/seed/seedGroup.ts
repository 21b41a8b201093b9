import type { SeedContext } from './seedContext.ts';

export async function seedGroup(_context: SeedContext): Promise<void> {}
