import { join } from 'node:path';

export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');
