import { join } from 'node:path';

export const MIGRATIONS_DIRECTORY = join(import.meta.dirname, '../migrations');
export const PAGES_DIRECTORY = join(import.meta.dirname, '../pages');
